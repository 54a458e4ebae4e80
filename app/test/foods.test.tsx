import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { goTo, renderMember } from './support/renderApp';

test('offline, a search finds a bundled food, and its page lists alternatives', async () => {
  await renderMember();
  await goTo('FoodLookup');
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'rice');
  const [first] = await screen.findAllByTestId('food-result');
  expect(within(first).getByText('GI 73 · High')).toBeOnTheScreen();

  fireEvent.press(within(first).getByText('White rice, cooked'));
  fireEvent.changeText(await screen.findByLabelText('Portion in grams'), '150');
  expect(screen.getByTestId('portion-energy')).toHaveTextContent(/^195/);
  expect(screen.getByText('Barley, cooked')).toBeOnTheScreen();
});

test('a label for one serving is stored per 100 g', async () => {
  const store = await renderMember();
  await goTo('CustomFood', { name: 'Test bar' });
  fireEvent.press(screen.getByRole('radio', { name: 'Per serving' }));
  for (const [label, text] of Object.entries({ 'Serving size': '30', Energy: '120', Carbs: '7,5' })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  fireEvent.press(screen.getByRole('button', { name: 'Save food' }));
  await waitFor(() =>
    expect(store.logbook.list('customFood')).toMatchObject([
      { name: 'Test bar', kcalPer100g: 400, carbsG: 25, fiberG: null, gi: null, servings: [{ grams: 30 }] },
    ]),
  );
});
