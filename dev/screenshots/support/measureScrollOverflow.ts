import type { Page } from '@playwright/test';

/** Runs in the page, so it cannot refer to this module's other values. */
function getScrollOverflow(): number {
  const overflows = Array.from(document.querySelectorAll('div'))
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => {
      // Screens lower in the stack, and those behind a sheet, stay mounted but are covered.
      const { left, top, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + width / 2, top + height / 2));
    })
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** The height in points of the foremost screen's content that is scrolled out of view. */
export function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(getScrollOverflow);
}
