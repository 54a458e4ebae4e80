import { expect } from '@playwright/test';

/** No visible text or field may leave the screen sideways, or spill out of its own box. */
export async function expectNothingCutOff(page) {
  const cutOff = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], h1, input')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const spills = element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1;
        return spills || left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.textContent || element.ariaLabel),
  );
  expect(cutOff).toEqual([]);
}
