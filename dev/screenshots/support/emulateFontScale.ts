import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Runs in the page, so it cannot refer to this module's other values. */
function scaleText(fontScale: number): void {
  // react-native-web leaves the scaling props out of the DOM, so they are read from React's tree.
  function getMultiplier(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  // The dataset records each scaled size, so that a size that React has written since is detected.
  function scaleElements(): void {
    document.body.querySelectorAll<HTMLElement>('[dir], span, input').forEach((element) => {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        const size = element.style[property];
        if (size.endsWith('px') && size !== element.dataset[property]) {
          element.style[property] = `${parseFloat(size) * getMultiplier(element)}px`;
          element.dataset[property] = element.style[property];
        }
      }
    });
  }

  scaleElements();
  new MutationObserver(scaleElements).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['style'],
  });
  document.documentElement.dataset.fontScale = String(fontScale);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Scales text as a phone's text size setting does, up to each `maxFontSizeMultiplier`. */
export function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scaleText, fontScale);
}
