* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  word-spacing: 0.05em;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

/* A browser downloads a font on its first use, which must not delay the status. */
body,
.page[data-status='loading'],
.page[data-status='loading'] * {
  font-family: system-ui, sans-serif;
}

noscript {
  display: block;
  padding: var(--gutter);
}

strong {
  display: block;
  font-weight: 700;
}

:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;

  .ionicon {
    display: block;
    fill: currentcolor;
    stroke: currentcolor;
  }

  .ionicon-fill-none {
    fill: none;
  }

  .ionicon-stroke-width {
    stroke-width: 32px;
  }
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.625rem;
  height: 2.625rem;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone-text);
}

.button,
.map-button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  border: 1px solid transparent;
  background: var(--surface);
  color: var(--primary-text);
  font: var(--font-headline);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition:
    filter 120ms,
    transform 120ms;

  @media (hover: hover) {
    &:hover {
      filter: brightness(0.95);
    }
  }

  &:active {
    filter: brightness(0.88);
    transform: scale(0.98);
  }
}

.button {
  min-height: 54px;
  padding: 6px 10px;
  border-color: var(--control-border);
  border-radius: 14px;

  &.is-primary,
  &.is-danger {
    border-color: transparent;
    background: var(--primary);
    color: var(--on-fill);
  }

  &.is-danger {
    background: var(--danger);
  }
}

.icon-button {
  padding: 0;
  border-radius: 50%;
}

@media (prefers-reduced-motion) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
