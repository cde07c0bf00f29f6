import type { Page } from '@playwright/test';
import { sizes } from '../../src/shared/theme/layout.theme';

const EXPOSED =
  ':visible:not([aria-hidden="true"], [aria-hidden="true"] *, .maplibregl-map *)';
const TEXTS = `[dir="auto"]:not(input)${EXPOSED}`;
const CONTROLS = `:is(input, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"])${EXPOSED}`;

/** Lists the app's texts that extend beyond a container which does not scroll. */
export function findOverflowingTexts(page: Page) {
  return page.locator(TEXTS).evaluateAll(elements => {
    function isOverflowing(element: Element) {
      const text = element.getBoundingClientRect();
      for (
        let parent = element.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const { display, overflowY, position } = getComputedStyle(parent);
        const box = parent.getBoundingClientRect();
        const isScrollable = overflowY === 'auto' || overflowY === 'scroll';
        const excessWidth = Math.max(
          box.left - text.left,
          text.right - box.right,
        );
        const excessHeight = isScrollable
          ? 0
          : Math.max(box.top - text.top, text.bottom - box.bottom);
        if (display !== 'contents' && Math.max(excessWidth, excessHeight) > 1) {
          return true;
        }
        if (isScrollable || position === 'absolute') {
          break;
        }
      }
      return false;
    }
    return elements.filter(isOverflowing).map(element => element.textContent);
  });
}

/** Lists the app's controls that have no name or a target under 44 pt. */
export function findInaccessibleControls(page: Page) {
  return page.locator(CONTROLS).evaluateAll(
    (elements, minSize) =>
      elements
        .map(element => {
          const { width, height } = element.getBoundingClientRect();
          return {
            name: element.ariaLabel ?? element.textContent,
            size: Math.round(Math.min(width, height)),
          };
        })
        .filter(
          ({ name, size }) =>
            !/[\p{L}\p{N}]/u.test(name ?? '') || size < minSize,
        ),
    sizes.touchTarget,
  );
}
