.map-panel {
  background:
    radial-gradient(var(--control-border) 1px, transparent 1.5px) center / 20px
      20px,
    var(--map-land);

  .map-canvas {
    position: absolute;
    inset: 0;
    font-family: inherit;
  }

  canvas:focus-visible {
    outline-offset: -3px;
  }

  /* The zoom buttons, which a phone's map has no room for. */
  .maplibregl-ctrl.maplibregl-ctrl-group {
    display: none;
    margin: var(--gutter);
    border-radius: 14px;
    background: var(--surface);
    box-shadow: var(--shadow);

    @media (min-width: 45em) {
      display: block;
    }

    button {
      width: 44px;
      height: 44px;
      border-color: var(--border);
    }
  }

  @media (prefers-color-scheme: dark) {
    .maplibregl-ctrl-icon {
      filter: invert(1);
    }
  }
}

.map-viewport {
  pointer-events: none;
}

.map-placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding-inline: 12px;
  container-type: size;
  color: var(--text-secondary);
  font: var(--font-body);
  font-weight: 700;
  text-align: center;

  /* On a fast connection the map arrives before the placeholder shows. */
  &[aria-busy='true'] {
    animation: fade-in 300ms 800ms backwards;
  }

  .icon-circle {
    @container (max-height: 10rem) {
      display: none;
    }
  }
}

.map-button {
  padding: 4px 18px 4px 14px;
  border-radius: 2em;
  box-shadow: var(--shadow);
  pointer-events: auto;
}

.recenter-button {
  position: absolute;
  right: var(--gutter);
  bottom: 32px;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
