import type { Page } from '@playwright/test';

/** Lists the blocks that extend beyond their parent, or whose text is wider than they are. */
export function findOverflows(page: Page): Promise<string[]> {
  return page.locator('section *').evaluateAll((elements) => {
    const tolerance = 1;
    return elements
      .filter((element) => {
        if (getComputedStyle(element).display === 'inline') return false;
        const box = element.getBoundingClientRect();
        const parentBox = element.parentElement!.getBoundingClientRect();
        const overflow = Math.max(
          parentBox.left - box.left,
          parentBox.top - box.top,
          box.right - parentBox.right,
          box.bottom - parentBox.bottom,
          element.scrollWidth - element.clientWidth,
        );
        return overflow > tolerance;
      })
      .map((element) => element.outerHTML.slice(0, 160));
  });
}
