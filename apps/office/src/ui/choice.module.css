.root {
  flex-wrap: wrap;
  width: fit-content;
  padding: 2px;
  border: 2px solid var(--outline);
  background: var(--board);
}

.indicator {
  display: none;
}

.root .label {
  padding: 3px 10px;
  border-radius: 3px;
  color: var(--text);
  font-weight: 700;

  &[data-active] {
    background: var(--lagoon);
    color: var(--onPaint);
  }

  &::before {
    display: none;
  }
}

.control {
  flex: 1 1 auto;
}
