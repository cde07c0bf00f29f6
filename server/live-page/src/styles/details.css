.details,
.skeleton {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 16px var(--gutter) var(--gutter);
}

.skeleton {
  grid-template-rows: 26px 28px 6px 40px 68px;

  > div {
    border-radius: var(--card-radius);
    background: var(--border);
    opacity: 0.7;
    animation: fade-skeleton 900ms ease-in-out infinite alternate;
  }

  > :nth-child(1) {
    width: 32%;
  }

  > :nth-child(2) {
    width: 76%;
  }
}

.progress-bar {
  height: 6px;
  border-radius: 3px;
  background: var(--border);

  > div {
    min-width: 6px;
    max-width: 100%;
    height: 100%;
    border-radius: inherit;
    background: var(--route-line);
    transition: width 1s linear;
  }
}

.countdown {
  display: grid;
  gap: 10px;
  font-variant-numeric: tabular-nums;

  .progress-bar {
    background: var(--surface);

    > div {
      background: var(--accent);
    }
  }
}

.figures {
  display: flex;
  text-align: center;
}

.figure {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: flex-end;

  & + & {
    border-left: 1px solid var(--border);
  }

  dd {
    font: var(--font-headline);
  }

  &.is-warning > * {
    color: var(--warning-text);
  }
}

.figure dt,
.row-caption,
.footnote,
.emergency-advice {
  color: var(--text-muted);
  font: var(--font-caption);
}

.footnote,
.emergency-advice {
  text-align: center;
  text-wrap: balance;

  strong {
    color: var(--text-primary);
  }
}

.footnote:empty {
  display: none;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;

  .button {
    flex: 1 1 auto;
    min-width: calc(50% - 5px);
  }
}

/* A computer may not be able to dial, so it shows the number. */
.phone-number {
  display: none;
  font: var(--font-caption);

  @media (min-width: 45em) {
    display: block;
  }
}

.card {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;

  & + & {
    border-top: 1px solid var(--border);
  }

  .icon-button {
    margin: -1px -8px;
  }
}

.row-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.row-caption time {
  white-space: nowrap;
}

.row-text {
  flex: 1 1 7rem;
}

.row-title {
  font: var(--font-headline);
}

.coordinates {
  user-select: all;
}

.plate {
  padding: 3px 10px;
  border: 2px solid;
  border-radius: 8px;
  font: var(--font-headline);
  font-weight: 800;
  letter-spacing: 0.05em;
}

/* A narrow phone. */
@container (max-width: 21.5rem) {
  .row .icon-circle {
    display: none;
  }

  .figure {
    flex-basis: auto;
  }
}

/* Enlarged text. */
@container (max-width: 18rem) {
  .notice .icon {
    display: none;
  }

  .figures {
    flex-direction: column;
    gap: 8px;
    text-align: left;
  }

  .figure {
    flex-flow: row wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 12px;

    & + & {
      border: 0;
    }
  }
}

@keyframes fade-skeleton {
  to {
    opacity: 0.3;
  }
}
