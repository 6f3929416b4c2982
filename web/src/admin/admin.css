body {
  background: var(--pageBackground);
  background-attachment: fixed;
  font-weight: 500;
  letter-spacing: -0.01em;
}

h1 {
  letter-spacing: -0.025em;
}

.mantine-Modal-title {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-Input-wrapper {
  --input-height-sm: 44px;
}

.mantine-InputWrapper-label {
  margin-bottom: 6px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--textSecondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.mantine-Badge-root {
  padding-inline: 10px;
}

.sidebar {
  height: 100%;
  overflow-y: auto;
  padding: 16px 12px 12px;
  border-radius: 22px;
  background: var(--tabBar);
  color: var(--onTabBar);
}

.sidebar-link {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 14px;
  color: var(--onTabBarSecondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    color: var(--onTabBar);
  }

  &:focus-visible {
    outline: 2px solid var(--onTabBarAccent);
  }

  &.active {
    background: var(--tabBarIndicator);
    color: var(--onTabBar);
  }
}

.shift-cell {
  width: 100%;
  height: 52px;
  border: 1px dashed var(--outline);
  border-radius: 12px;
  color: var(--textSecondary);
  font-size: 12px;
  text-align: center;

  &[data-planned] {
    border: 1px solid transparent;
    background: var(--accentBackground);
    color: var(--accent);
  }

  &[data-overnight] {
    background: var(--infoBackground);
    color: var(--info);
  }

  &:hover {
    border-color: currentColor;
  }
}

.qr-sheet {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: 12px;
}

.qr-card {
  position: relative;
  text-align: center;
  overflow-wrap: anywhere;
  break-inside: avoid;
}

@media print {
  :root {
    color-scheme: light !important;
  }

  body {
    background: none;
  }

  .screen-only,
  .qr-sheet:has([data-printing]) .qr-card:not([data-printing]) {
    display: none !important;
  }

  .mantine-AppShell-main {
    padding: 0;
    transition: none;
  }

  .qr-sheet {
    grid-template-columns: repeat(3, 1fr);
  }

  .qr-card {
    border: 1px dashed var(--outline);
  }
}
