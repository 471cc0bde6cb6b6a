.time-picker {
  transition: opacity 200ms;
}
.time-picker[aria-busy='true'] {
  opacity: 0.5;
  pointer-events: none;
}
.time-picker-header {
  gap: 8px;
  margin-bottom: 12px;
}

.days {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 6px;
}
.day {
  padding: 9px 0;
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}
.day span {
  display: block;
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.day strong {
  font-size: 1.0625rem;
  font-weight: 700;
}

.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(96px, 1fr));
  gap: 6px;
  margin-top: 10px;
}
.time {
  display: grid;
  place-items: center;
  min-height: 46px;
  border: 1px solid var(--border);
  border-radius: 23px;
  font-weight: 600;
}
.time:hover,
.day:hover {
  background: var(--surface-raised);
}
.day:has(:checked) span {
  color: inherit;
}
:is(.day, .time):has(:checked) {
  background: var(--text);
  color: var(--background);
}

.summary-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  gap: 8px;
  margin: 24px -16px 0;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}

.summary-bar .button {
  flex: none;
  min-width: 46%;
}
.summary-bar .small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.booking-header {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-bottom: 20px;
  text-align: center;
}
.booking-header .avatar {
  margin-bottom: 4px;
}
.booking-header .icon {
  width: 34px;
  height: 34px;
  stroke-width: 2.4;
}

.date-tile {
  display: grid;
  flex: none;
  width: 64px;
  padding: 8px 0;
  border-radius: 14px;
  background: #ff6b9d24;
  text-align: center;
}
.date-tile span {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.date-tile strong {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.2;
}

.is-inactive :is(.avatar, .date-tile) {
  background: var(--surface-raised);
  color: var(--text-secondary);
}
.is-inactive .date-tile span {
  color: inherit;
}

.calendar-links {
  margin-top: 12px;
}

.details > div {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

@media (min-width: 600px) {
  .summary-bar {
    bottom: 16px;
    margin-inline: 0;
    padding: 12px 12px 12px 24px;
    border: 1px solid var(--border);
    border-radius: 28px;
    background: var(--surface);
    /* Covers the content that scrolls beside and below the bar. */
    box-shadow: 0 12px 12px 24px var(--background);
  }
}

/* With a phone's keyboard open, the bar would cover the fields. */
@media (max-height: 480px) {
  .summary-bar {
    position: static;
  }
}
