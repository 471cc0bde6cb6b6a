.studio-header {
  display: flex;
  align-items: center;
  gap: 14px;
}
.studio-header h1 {
  font-size: clamp(1.625rem, 6vw, 2.25rem);
  line-height: 1.15;
}
.studio-bio {
  margin-top: 16px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: var(--accent-gradient);
  color: var(--on-accent);
  font: 1.75rem var(--display-font);
}

.showcase,
.studio-cover {
  margin-top: 16px;
}
.studio-cover {
  object-position: 50% 30%;
}
.showcase li {
  position: relative;
  width: min(400px, 88%);
}
.showcase li:only-child {
  width: 100%;
}
.showcase img,
.studio-cover {
  width: 100%;
  height: auto;
  aspect-ratio: 2.6;
  border-radius: 20px;
  background: var(--surface);
}
.photo-label {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding: 4px 10px;
  border-radius: 14px;
  background: var(--scrim);
  font-size: 0.75rem;
  font-weight: 600;
}

.service-list,
.recommendation-list {
  display: grid;
  gap: 8px;
}
.service,
.style,
.recommendation {
  border: 1.5px solid transparent;
  border-radius: 20px;
  background: var(--surface);
}
:is(.service, .style, .recommendation):has(:checked) {
  border-color: var(--accent);
}

.service {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 12px 16px;
}
.service .grow strong {
  margin-right: 4px;
}
.service .small {
  white-space: nowrap;
}
.service-price {
  max-width: 40%;
  flex: none;
  text-align: right;
}

.check {
  display: grid;
  flex: none;
  place-items: center;
  width: 20px;
  height: 20px;
  border: 1.5px solid var(--text-tertiary);
  border-radius: 50%;
  color: transparent;
}
.check .icon {
  width: 14px;
  height: 14px;
  stroke-width: 3.5;
}
:checked ~ .check,
:checked ~ * .check {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.style {
  width: 148px;
  overflow: hidden;
}
.style img {
  width: 100%;
  height: auto;
  background: var(--illustration);
}
.style-text {
  display: grid;
  gap: 2px;
  padding: 10px 12px 12px;
}
.style-placeholder {
  display: grid;
  place-items: center;
  aspect-ratio: 3/2;
  background: var(--surface-raised);
  color: var(--accent);
}
.style-placeholder .icon {
  width: 40px;
  height: 40px;
  stroke-width: 1.2;
}

.consultation-fields {
  gap: 16px;
}
.consultation-fields legend {
  margin-bottom: 8px;
  font-weight: 600;
}
.consultation-summary {
  padding: 8px;
}
.consultation-summary img {
  flex: none;
  width: 72px;
  height: 56px;
  border-radius: 14px;
  /* Shows one eye of a picture of both. */
  object-position: 5%;
}

.consultation-summary p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.photo-card h3 {
  font: 1.25rem/1.3 var(--display-font);
}
.photo-card em {
  color: var(--accent);
  font-style: normal;
}
.photo-card [role='status']:empty {
  position: absolute;
}

.scan {
  position: relative;
  overflow: hidden;
  border-radius: 14px;
  background: var(--surface-raised);
}
.scan img {
  width: 100%;
  height: 180px;
  opacity: 0.7;
}
.scan::after {
  content: '';
  position: absolute;
  inset: 0 0 50%;
  border-bottom: 2px solid var(--accent);
  background: linear-gradient(#0000, #ff6b9d55);
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tags li {
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--surface-raised);
  font-size: 0.8125rem;
}

.recommendation {
  overflow: hidden;
  background: var(--surface-raised);
}
.recommendation img {
  width: 100%;
  height: auto;
  aspect-ratio: 2.6;
  /* Shows while the server draws the image. */
  background: linear-gradient(100deg, #0000 30%, var(--border), #0000 70%) 0 / 200%;
}
.recommendation .row {
  padding: 10px 12px 12px;
}
.recommendation .grow {
  display: grid;
}

/* On a desktop, a studio with a showcase stays in view beside the form. */
@media (min-width: 1040px) {
  main:has(.showcase) {
    display: grid;
    grid-template-columns: 1fr 528px;
    align-items: start;
    gap: 64px;
    max-width: 1120px;
    padding-top: 36px;
  }
  .studio-profile:has(.showcase) {
    position: sticky;
    top: 36px;
    display: flex;
    flex-direction: column;
    max-height: calc(100dvh - 60px);
    padding-top: 28px;
  }
  .studio-profile .showcase {
    flex-wrap: wrap;
    min-height: 200px;
    margin-top: 24px;
    overflow: hidden auto;
  }
  .studio-profile .showcase li {
    flex: 1 0 45%;
  }
  .studio-profile .showcase li:first-child {
    flex-basis: 100%;
  }
  /* On a half-width picture the label would cover an eye. */
  .studio-profile .showcase li + li .photo-label {
    position: static;
    background: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .scan::after {
    animation: scan 1600ms linear infinite;
  }
  .recommendation img {
    animation: shimmer 1200ms linear 5;
  }
}

@keyframes shimmer {
  to {
    background-position-x: -200%;
  }
}

@keyframes scan {
  from {
    transform: translateY(-100%);
  }
  to {
    transform: translateY(200%);
  }
}
