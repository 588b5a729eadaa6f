/* Keeps a focused field clear of the bar that holds a long form's Save button. */
html {
  scroll-padding-bottom: 5rem;
}

body {
  background: var(--wall);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

:focus-visible,
.mantine-focus-auto:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.sign {
  font-family: var(--slab);
  font-weight: 400;
  letter-spacing: 0.02em;
  text-transform: uppercase;
}

.figure {
  font-family: var(--slab);
  line-height: 1.1;
}

.board,
.mantine-Modal-content,
.mantine-Notification-root {
  min-width: 0;
  border: 2px solid var(--outline);
  border-radius: 6px;
  background: var(--board);
}

/* Only what can be pressed casts a shadow, and a press pushes it onto that shadow. */
.pressable,
.mantine-Button-root:not([data-variant='subtle'], :disabled) {
  box-shadow: 3px 3px 0 var(--shadow);

  &:active {
    box-shadow: none;
    transform: translate(3px, 3px);
  }
}

.mantine-Button-root {
  display: inline-grid;
  align-items: center;
  height: auto;
  min-height: var(--button-height);
  font-weight: 700;
}

.mantine-Button-label {
  padding-block: 4px;
  line-height: 1.2;
  white-space: normal;
  overflow-wrap: normal;
}

.mantine-Modal-title,
.mantine-InputWrapper-label {
  font-weight: 700;
}

.mantine-Input-wrapper {
  --input-left-section-width: 34px;
  --input-right-section-width: 30px;
  --input-padding: 12px !important;
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-Input-input:focus {
  outline: 2px solid var(--link);
}

.mantine-Table-table {
  overflow-wrap: normal;

  & tr {
    border-color: var(--rule);
  }

  & th {
    color: var(--textMuted);
    font-size: var(--mantine-font-size-xs);
  }
}

/* With room for only a word or two across, a row's cells go one under another. */
@media (max-width: 16em) {
  .mantine-Table-table {
    overflow-wrap: anywhere;

    & thead {
      position: absolute;
      width: 1px;
      overflow: hidden;
      clip-path: inset(50%);
    }

    & td {
      display: block;
      text-align: left !important;
    }
  }
}

.mantine-Skeleton-root::after {
  background: var(--rule);
}

[data-paint] {
  background: var(--paint);
  color: var(--onPaint);
}

[data-paint='coral'] {
  --paint: var(--coral);
}

[data-paint='lagoon'] {
  --paint: var(--lagoon);
}

[data-paint='sun'] {
  --paint: var(--sun);
}

[data-paint='alarm'] {
  --paint: var(--alarm);
  color: var(--onAlarm);
}

[data-paint='plain'] {
  --paint: var(--rule);
  color: var(--text);
}
