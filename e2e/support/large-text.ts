import type { Page } from '@playwright/test';
import {
  maxFontScales,
  type TextVariant,
  typography,
} from '../../src/shared/theme/typography.theme';

const FONT_SCALE = 2;
// Tab labels and avatar initials set allowFontScaling to false.
const UNSCALED_TEXT = '[role="tab"] *, [aria-hidden][style*="width"] > *';

const scalesByFontSize = Object.fromEntries(
  Object.entries(maxFontScales).map(([variant, scale]) => [
    `${typography[variant as TextVariant].fontSize}px`,
    scale,
  ]),
);

function reportFontScale(page: Page, fontScale: number) {
  return page.evaluate(async scale => {
    document.body.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/** Runs `action` with the text scaled as on a phone set to 200%. */
export async function runWithLargeText(
  page: Page,
  action: () => Promise<void>,
) {
  await reportFontScale(page, FONT_SCALE);
  const overrides = await page.evaluateHandle(
    ([defaultScale, scales, unscaledText]) =>
      [...document.querySelectorAll('[dir="auto"]')]
        .filter(
          element =>
            !element.matches(unscaledText) &&
            getComputedStyle(element).fontFamily !== 'Ionicons',
        )
        .map(element => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          const scale = scales[fontSize] ?? defaultScale;
          const style = {
            fontSize: `calc(${fontSize} * ${scale})`,
            lineHeight:
              lineHeight === 'normal'
                ? lineHeight
                : `calc(${lineHeight} * ${scale})`,
          };
          // Unlike an inline style, an animation can be cancelled without disturbing React's styles.
          return element.animate(style, { fill: 'forwards' });
        }),
    [FONT_SCALE, scalesByFontSize, UNSCALED_TEXT] as const,
  );
  await action();
  await overrides.evaluate(animations =>
    animations.forEach(animation => animation.cancel()),
  );
  await reportFontScale(page, 1);
}
