.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-height: 100vh;
  min-height: 100svh;
  font: var(--font-body);
}

.brand {
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  /* A logotype keeps its size when the viewer enlarges the text. */
  font: 700 15px/1 var(--font-family);

  img {
    width: 28px;
    height: 28px;
  }
}

/* On a phone the map takes the height that the sheet leaves, and the page scrolls. */
.page.has-map-panel {
  grid-template-areas: 'map' 'sheet';
  grid-template-rows: minmax(max(200px, 8.5rem, 34vh), 1fr) auto;

  .brand {
    grid-area: map;
    place-self: start;
    margin: 12px;
    padding: 6px 14px 6px 8px;
    border-radius: 14px;
    background: var(--surface);
    box-shadow: var(--shadow);
  }

  .sheet {
    position: relative;
    z-index: 1;
    grid-area: sheet;
    container-type: inline-size;
    border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
    background: var(--surface);
    box-shadow: var(--shadow);
  }
}

.map-panel {
  position: relative;
  z-index: 0;
  grid-area: map;
  margin-bottom: calc(-1 * var(--sheet-radius));
}

/* The part of the map that nothing covers. The camera fits the journey into it. */
.map-viewport {
  position: absolute;
  inset: 40px 0 var(--sheet-radius);
}

@media (min-width: 45em) {
  .page.has-map-panel {
    --gutter: 24px;
    --sheet-width: min(26rem, 50vw);
    grid-template-columns: var(--sheet-width);
    padding: var(--gutter);

    .sheet {
      border-radius: var(--sheet-radius);
    }
  }

  /* The map fills the window, and the sheet floats on its left. */
  .page.has-map-panel[data-map-missing='false'] {
    grid-template-areas: 'brand' 'sheet';
    grid-template-rows: auto auto;
    align-content: start;
    gap: 12px;

    .brand {
      grid-area: brand;
      margin: 0;
    }

    .map-panel {
      position: fixed;
      inset: 0;
      margin: 0;
    }

    .map-viewport {
      inset: 0 0 0 calc(var(--sheet-width) + var(--gutter));
    }
  }

  /* With no map to fill the window, the phone layout is centred as a card. */
  .page.has-map-panel[data-map-missing='true'] {
    grid-template-rows: 15rem auto;
    place-content: center;

    .map-panel {
      border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
      box-shadow: var(--shadow);
    }
  }
}

.page.is-centered {
  grid-template-rows: auto 1fr;
  place-items: center;
  gap: 32px;
  padding: 32px 0 10vh;
  text-align: center;

  .sheet {
    display: grid;
    justify-items: center;
    max-width: 28rem;
  }

  h1 {
    font: var(--font-display);
    text-wrap: balance;
  }

  .status {
    justify-items: center;
    gap: 10px;
    padding-top: 28px;
  }

  .status-detail {
    text-wrap: balance;
  }

  .button {
    min-width: 200px;
    margin-top: 28px;
  }
}
