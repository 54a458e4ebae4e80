import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/lib/navigationRef';
import { testFood, testMeal } from '../../core/test/support/records';
import { goTo, renderMember } from './support/renderApp';

async function press(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(target));
}

const ownFood = { kind: 'customFood', id: 'test-food', body: { ...testFood(), servings: [] } };

test('a searched food is stored with its grams, and the back button steps out of its portion first', async () => {
  const store = await renderMember({ records: [ownFood] });
  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  await press('Add a meal');
  fireEvent.changeText(await screen.findByLabelText('Search foods'), 'test food');
  await press(/^Test food/);
  await act(async () => navigationRef.goBack());
  expect(screen.queryByLabelText(/^Portion/)).toBeNull();

  await press(/^Test food/);
  fireEvent.changeText(await screen.findByLabelText(/^Portion/), '150');
  await press(/^Save /);
  await waitFor(() => expect(screen.getByTestId('kcal-eaten')).toHaveTextContent('300'));
  expect(store.logbook.list('meal')).toMatchObject([{ items: [{ food: testFood(), grams: 150 }] }]);
  expect(store.logbook.get('deviceValue', 'mealDrafts')).toBeUndefined();
});

test('a food passed in joins the unfinished meal, and an edit leaves that alone', async () => {
  const store = await renderMember({
    records: [{ kind: 'meal', id: 'old', body: testMeal('2020-01-02T12:00:00+00:00') }],
  });
  await goTo('MealEditor', { food: testFood({ id: 'first' }), grams: 80 });
  await press('Close');
  await goTo('MealEditor', { mealId: 'old' });
  expect(screen.getAllByTestId('plate-row')).toHaveLength(1);
  await press('Close');
  await goTo('MealEditor', { food: testFood({ id: 'second' }), grams: 40 });
  await press(/^Save /);
  await waitFor(() =>
    expect(store.logbook.list('meal').map(({ items }) => items.map(({ grams }) => grams))).toEqual([
      [150],
      [80, 40],
    ]),
  );
});

test('the Meals tab and the week plan show what is stored', async () => {
  const meal = testMeal('2020-01-02T12:00:00+00:00');
  const plan = { ...meal, time: '12:00', weekdays: [1], goalTag: 'weight' };
  await renderMember({
    records: [
      { kind: 'meal', body: meal },
      { kind: 'mealPlan', body: plan },
    ],
  });
  await goTo('Tabs', { screen: 'Meals', params: { day: '2020-01-02' } });
  expect(await screen.findByTestId('logged-meal')).toHaveTextContent(/300 kcal.*Load 32 · High/);
  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
  expect(await screen.findByText('From the one day with a meal logged.')).toBeOnTheScreen();
  await goTo('WeekPlan');
  expect(await screen.findByText('17% of your day’s kcal')).toBeOnTheScreen();
});
