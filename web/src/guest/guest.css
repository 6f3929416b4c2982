@import './base.css';

main {
  max-width: 560px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 20px;
}

main:has(.cart-button) {
  padding-bottom: calc(96px + env(safe-area-inset-bottom));
}

main > header {
  margin-bottom: 8px;
}

main > footer.row {
  gap: 6px;
  margin: auto auto 0;
  padding-top: 16px;
}

.language-select {
  position: relative;
  display: grid;
  padding: 12px;
  border-radius: 50%;
  background: var(--surface);
}

.language-select select {
  position: absolute;
  inset: 0;
  width: 100%;
  background: var(--surface);
  opacity: 0;
}

.language-select:has(:focus-visible),
.search-field:focus-within {
  outline: 2px solid var(--brand);
}

.message-state {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 56px 16px;
  text-align: center;
}

.message-state .icon-container {
  width: 68px;
}

.call-button b {
  display: block;
  font-size: 1rem;
}

.call-button[data-large='true'] {
  flex-direction: column;
  gap: 24px;
  margin-top: auto;
  padding: 56px 20px;
  text-align: center;
}

[data-large='true'] b {
  font-size: 1.5rem;
}

[data-large='true'] .icon-container {
  width: 160px;
  border-radius: 50%;
}

[data-large='true']:enabled .icon-container {
  background: var(--primary);
  color: var(--onPrimary);
  box-shadow: 0 0 0 14px var(--accentBackground);
}

[data-large='true'] svg {
  scale: 2.75;
}

.search-field {
  padding-inline: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.search-field input {
  flex: 1;
  height: 48px;
  outline: none;
}

.chip-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 8px;
  margin: -8px -20px 0;
  padding: 8px 20px;
  overflow-x: auto;
  scrollbar-width: none;
  background: var(--background);
}

.chip {
  flex: none;
  min-height: 44px;
  padding-inline: 18px;
  border-radius: 999px;
  background: var(--surface);
  font-weight: 700;
}

.chip[aria-pressed='true'],
.stepper[data-selected='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}

.menu-section {
  margin-bottom: 10px;
}

.menu-section legend {
  padding: 0 4px 10px;
}

.dish-list {
  padding-block: 2px;
}

.dish {
  gap: 8px;
  padding-block: 14px;
}

.dish + .dish,
.order-total {
  border-top: 1px solid var(--divider);
}

.dish .price {
  display: block;
  margin-top: 4px;
  color: var(--accent);
}

.dish[data-sold-out='true'] :is(h3, .price) {
  color: var(--textSecondary);
  font-weight: 500;
}

.price {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.stepper {
  display: flex;
  flex: none;
  align-items: center;
  border-radius: 14px;
  background: var(--surfaceVariant);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.stepper:empty {
  display: none;
}

.stepper button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: inherit;
}

.stepper button:disabled,
.main-button:disabled {
  opacity: 0.5;
}

.progress-steps {
  display: flex;
  gap: 4px;
  margin-block: 2px 4px;
}

.progress-steps span {
  flex: 1;
  height: 8px;
  border-radius: 4px;
  background: var(--surfaceVariant);
}

.progress-steps [data-reached='true'] {
  background: var(--brand);
}

.order-total {
  padding-top: 10px;
}
