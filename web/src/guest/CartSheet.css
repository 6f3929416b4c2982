.main-button {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding-inline: 18px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 1.0625rem;
  font-weight: 700;
}

.cart-button {
  position: fixed;
  z-index: 2;
  bottom: calc(16px + env(safe-area-inset-bottom));
  width: min(100% - 40px, 520px);
  padding-left: 12px;
  box-shadow: 0 8px 24px -6px var(--scrim);
}

.cart-count {
  min-width: 34px;
  padding: 6px;
  border-radius: 10px;
  background: var(--onPrimaryContainer);
  text-align: center;
}

dialog {
  width: 100%;
  max-width: 560px;
  max-height: 94dvh;
  margin: auto auto 0;
  border-radius: 26px 26px 0 0;
  background: var(--surface);
  color: inherit;
  overscroll-behavior: contain;
  scroll-padding-bottom: 160px;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog form {
  padding: 20px 20px 0;
}

.text-field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.text-field textarea {
  padding: 13px 14px;
  border-radius: 14px;
  background: var(--surfaceVariant);
  font-weight: 500;
  resize: none;
  field-sizing: content;
}

.sheet-footer {
  position: sticky;
  bottom: 0;
  padding: 10px 0 calc(16px + env(safe-area-inset-bottom));
  background: var(--surface);
}
