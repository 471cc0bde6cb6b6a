.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.12);
}
.button.primary {
  background: var(--accent-gradient) border-box;
  color: var(--on-accent);
  font-weight: 700;
}
.button.destructive {
  color: var(--danger);
}
.button.link {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0 8px;
  background: none;
  color: var(--accent);
}
.button.round {
  flex: none;
  width: 44px;
  min-height: 44px;
  padding: 0;
}
.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.45;
  cursor: default;
}
.button-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(7.5rem, 100%), 1fr));
  gap: 8px;
}
.button-pair .button {
  padding-inline: 12px;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
}

.field input {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-input);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a smaller field. */
  font-size: 1rem;
}

.field input:focus {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
  outline-offset: 0;
}
.field input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-muted);
  color: var(--warning);
  font-weight: 600;
}

.field-error:empty,
.notice:empty {
  display: none;
}

.checkbox {
  display: flex;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--accent);
}

/* A label drawn as a card or a pill, covered by its transparent radio button. */
.option {
  position: relative;
  display: block;
}
.option > input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.option:has(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.carousel {
  display: flex;
  gap: 8px;
  margin: -4px -16px;
  padding: 4px 16px 8px;
  overflow-x: auto;
  scroll-padding-inline: 16px;
  scroll-snap-type: x proximity;
  scrollbar-width: thin;
}

.carousel > * {
  flex: none;
  scroll-snap-align: start;
}

dialog {
  width: min(400px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
  text-align: center;
}
dialog::backdrop {
  background: #000000b3;
}

@media (min-width: 600px) {
  .carousel {
    margin-inline: -4px;
    padding-inline: 4px;
    scroll-padding-inline: 4px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .option {
    transition: transform 80ms;
  }
  .button:active,
  .option:active {
    transform: scale(0.97);
  }
}

@media (forced-colors: active) {
  .option:has(:checked) {
    outline: 3px solid Highlight;
  }
}
