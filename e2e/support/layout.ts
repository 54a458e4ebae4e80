import { expect } from '@playwright/test';

/** No visible text or field may leave the screen sideways, or spill out of its own box, unless by an allowed ellipsis. */
export async function expectNothingCutOff(page, { allowEllipsis = false } = {}) {
  const cutOff = await page.evaluate(
    (allowEllipsis) =>
      [...document.querySelectorAll('[dir=auto], h1, input')]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const maySpill =
            element.tagName === 'INPUT' ||
            (allowEllipsis && getComputedStyle(element).textOverflow === 'ellipsis');
          const spills = !maySpill && element.scrollWidth > element.clientWidth + 1;
          return spills || left < -1 || right > innerWidth + 1;
        })
        .map((element) => element.textContent || element.ariaLabel),
    allowEllipsis,
  );
  expect(cutOff).toEqual([]);
}

/** Words that wrap in the middle, because their box is too narrow for them. */
export const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      if (!node.parentElement.checkVisibility() || node.parentElement.closest('[aria-hidden=true]')) continue;
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]{2,}/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });
