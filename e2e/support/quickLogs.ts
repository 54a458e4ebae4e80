import { button, expect } from './fixtures';

export const kcalEaten = (page) => page.getByTestId('kcal-eaten');

/** From Home and back: the first food that `query` finds, in this many grams. */
export async function logFood(page, query, grams) {
  await button(page, 'Add a meal').click();
  await page.getByRole('textbox', { name: 'Search foods' }).fill(query);
  await page
    .getByTestId('food-result')
    .filter({ hasText: query })
    .first()
    .getByRole('button')
    .first()
    .click();
  await page.getByRole('textbox', { name: /^Portion/ }).fill(String(grams));
  await button(page, /^Save (breakfast|lunch|dinner|snack)$/).click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
}
