.frame[aria-busy='true'] * {
  cursor: progress;
}

.skip {
  position: fixed;
  z-index: 500;
  top: 8px;
  left: 8px;
  padding: 8px 16px;
  border: 2px solid var(--outline);
  font-weight: 700;

  &:not(:focus) {
    transform: translateY(-200%);
  }
}

.fascia {
  padding: 8px 16px;
  border-bottom: 2px solid var(--outline);
}

.page {
  width: 100%;
  max-width: 100rem;
  margin-inline: auto;
  padding: 16px;
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 8px;
  border: 2px solid transparent;
  border-radius: 6px;
  color: var(--text);
  font-weight: 700;
  text-decoration: none;

  &:hover {
    background: var(--wall);
  }

  &[aria-current='page'] {
    border-color: var(--outline);
    background: var(--lagoon);
    color: var(--onPaint);
  }
}

@media (min-width: 62em) {
  .frame {
    display: grid;
    grid-template-columns: 14.5rem minmax(0, 1fr);
  }

  .side {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    height: 100dvh;
    overflow-y: auto;
    border-right: 2px solid var(--outline);
    background: var(--board);
  }

  .fascia {
    padding-block: 16px;
  }

  .page {
    padding: 24px;
  }
}
