.row {
  display: block;
  flex: none;
  padding: 8px 16px;
  border-bottom: 1px solid var(--rule);

  &:last-child {
    border-bottom: none;
  }

  &:focus-visible {
    outline-color: currentColor;
    outline-offset: -3px;
  }

  &:hover:not([data-paint]) {
    background: var(--wall);
  }
}

.mark {
  flex: none;
}
