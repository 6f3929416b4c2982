/* Inter, subset to the Latin, Russian and Kazakh letters and the currency signs: the whole font exceeds the page's size limit. */
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('./fonts/inter-500.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('./fonts/inter-700.woff2');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

html {
  color-scheme: light dark;
  background: var(--background);
  -webkit-tap-highlight-color: transparent;
}

html:has(dialog[open]) {
  overflow: hidden;
}

body {
  background: var(--pageBackground);
  color: var(--textPrimary);
  font:
    500 0.9375rem / 1.35 Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2 {
  font-size: 1.25rem;
  letter-spacing: -0.02em;
}

h3 {
  font-size: 1rem;
}

button,
input,
select,
textarea {
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
}

/* iOS zooms the page when a field with smaller text gets the focus. */
input,
select,
textarea {
  font-size: 1rem;
}

button {
  cursor: pointer;
  touch-action: manipulation;
  transition: scale 0.12s;
}

button:active:enabled {
  scale: 0.97;
}

button:disabled {
  cursor: default;
}

svg {
  flex: none;
}

::placeholder {
  color: var(--textSecondary);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.grow {
  flex: 1;
}

.secondary {
  color: var(--textSecondary);
}

.caption {
  color: var(--textSecondary);
  font-size: 0.8125rem;
}

[data-tone='neutral'] {
  background: var(--neutralBackground);
  color: var(--neutral);
}

[data-tone='accent'] {
  background: var(--accentBackground);
  color: var(--accent);
}

[data-tone='success'] {
  background: var(--successBackground);
  color: var(--success);
}

[data-tone='warning'] {
  background: var(--warningBackground);
  color: var(--warning);
}

[data-tone='danger'] {
  background: var(--dangerBackground);
  color: var(--danger);
}

.card {
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
}

.icon-container {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  border-radius: 30%;
}

.badge {
  flex: none;
  padding: 5px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
}

.notice {
  padding: 12px 14px;
  border-radius: 16px;
}

.skeleton {
  height: 76px;
  border-radius: 22px;
  background: var(--track);
}

[aria-busy='true'] {
  opacity: 0.7;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton,
  [aria-busy='true'] {
    animation: pulse 0.7s infinite alternate;
  }

  dialog[open] {
    animation: slide-in 0.25s ease-out;
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

@keyframes slide-in {
  from {
    translate: 0 100%;
  }
}
