/* The tokens are the app's (src/config/theme.ts). */
:root {
  --background: #131313;
  --surface: #1f1d1e;
  --surface-raised: #2c292a;
  --border: #3a3637;
  --border-input: #7a7275;
  --scrim: #131313c2;
  --text: #fff;
  --text-secondary: #bdb5b8;
  --text-tertiary: #9c9497;
  --accent: #ff6b9d;
  --accent-gradient: linear-gradient(90deg, #ff6b9d, #ff6b35);
  --on-accent: #1a0b10;
  --warning: #ffc466;
  --warning-muted: #332a1a;
  --danger: #ff8f8f;
  --illustration: linear-gradient(135deg, #fbd5d6, #f9c0a2);
  --glow:
    radial-gradient(70% 280px at 20% 0, #ff6b9d38, #0000),
    radial-gradient(70% 240px at 90% 0, #ff6b352b, #0000);
  --display-font: 'DM Serif Display', Georgia, serif;
  color-scheme: dark;
  /* Keeps a focused control clear of the sticky summary. */
  scroll-padding: 24px 0 140px;
}

@font-face {
  font-family: 'DM Serif Display';
  src: url('/assets/fonts/display.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('/assets/fonts/text.woff2') format('woff2');
  font-weight: 200 800;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
  scrollbar-color: var(--border) transparent;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--glow) no-repeat var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  word-spacing: 0.06em;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

main {
  flex: 1;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: 24px 16px 0;
}

h1,
h2,
.wordmark {
  font-family: var(--display-font);
  font-weight: 400;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.375rem;
  line-height: 1.27;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--accent);
}
img {
  display: block;
  max-width: 100%;
  object-fit: cover;
}
ul,
fieldset,
legend {
  padding: 0;
  border: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
[tabindex='-1']:focus {
  outline: none;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary {
  color: var(--text-secondary);
}
.small {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.38;
}
.multiline {
  white-space: pre-line;
}
.stack {
  display: grid;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.grow {
  flex: 1;
}
.section {
  margin-top: 28px;
}
.section-title {
  margin-bottom: 12px;
}
.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.site-footer {
  padding: 32px 16px;
  text-align: center;
}
.wordmark {
  color: var(--text-tertiary);
  font-size: 1.125rem;
}

.message {
  display: grid;
  gap: 12px;
  max-width: 400px;
  margin: 10vh auto 0;
  text-align: center;
}
.message > .button {
  margin-top: 12px;
}
.message + form {
  max-width: 400px;
  margin: 24px auto 0;
}
.message-illustration {
  width: 100%;
  height: auto;
  margin-bottom: 12px;
  border-radius: 24px;
  background: var(--illustration);
}

@media (min-width: 600px) {
  main {
    padding-top: 64px;
  }
  h1 {
    font-size: 2.5rem;
    line-height: 1.1;
  }
}
