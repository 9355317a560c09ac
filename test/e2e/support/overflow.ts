import type { Page } from '@playwright/test';

/** Runs in the page. Lists each visible text that is wider than an element that contains it. */
function listOverflowingTexts(): string[] {
  const TOLERANCE_PX = 1;
  const overflowingTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement?.closest('[aria-hidden="true"]')) continue;
    range.selectNodeContents(node);
    // A space at the end of a wrapped line hangs outside the element, so words are measured.
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right, width } = range.getBoundingClientRect();
      if (width === 0) break;

      for (let element = node.parentElement; element; element = element.parentElement) {
        const { display, overflowX, textOverflow } = getComputedStyle(element);
        if (overflowX === 'auto' || textOverflow === 'ellipsis') break;
        if (display === 'contents') continue;
        const bounds = element.getBoundingClientRect();
        if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) {
          overflowingTexts.push(word);
          break;
        }
      }
    }
  }
  return overflowingTexts;
}

/** Text in a row that scrolls sideways, or that ends in an ellipsis, does not count. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(listOverflowingTexts);
}
