import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { lowerGiAlternatives } from '@metabolic/core/foods/alternatives';
import { beforeEach, expect, test } from 'bun:test';
import { exampleRecord, tombstoneOf } from './support/records';
import { serverForFile } from './support/server';

const server = serverForFile();
let member;
beforeEach(async () => {
  member = await server.signIn();
});

const search = (query, caller = member) => caller.get(`/foods?q=${encodeURIComponent(query)}`);
const namesFound = async (query, caller) => (await search(query, caller)).body.map(({ name }) => name);
const customFood = (name) => {
  const record = exampleRecord('customFood');
  return { ...record, body: { ...record.body, name } };
};

test('a search gives foods with their nutrients and GI, best first', async () => {
  const { body } = await search('white rice');
  expect(body[0]).toMatchObject({ name: 'White rice, cooked', category: 'grains', kcalPer100g: 130, gi: 73 });
  expect(body.at(-1).id).toStartWith('sr-');
});

test('a custom food is found by its owner alone, until it is deleted', async () => {
  const record = customFood('Crème fraîche maison');
  await member.sync([record]);
  expect((await search('CREME')).body[0]).toMatchObject({ id: record.id, custom: true });
  expect((await member.get(`/foods/${record.id}/alternatives`)).body.length).toBeGreaterThan(0);

  const other = await server.signIn();
  expect(await namesFound('creme fraiche maison', other)).not.toContain('Crème fraîche maison');
  expect((await other.get(`/foods/${record.id}/alternatives`)).status).toBe(404);

  await member.sync([tombstoneOf(record, 2000)]);
  expect(await namesFound('CREME')).not.toContain('Crème fraîche maison');
});

test('alternatives are the list that the app shows', async () => {
  const [rice] = (await search('white rice')).body;
  const { list } = lowerGiAlternatives(rice, 150, everydayFoods());
  expect(list.length).toBeGreaterThan(0);
  expect((await member.get(`/foods/${rice.id}/alternatives`)).body).toEqual(list.map(({ food }) => food));
});

test.each(['', '   ', '🍕', '%_\\"(*'])('the wordless query %p finds nothing', async (query) => {
  expect(await search(query)).toMatchObject({ status: 200, body: [] });
});

test('a missing or overlong query is refused', async () => {
  for (const answer of [await member.get('/foods'), await search('a'.repeat(201))]) {
    expect(answer).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  }
});

test('both routes need a token', async () => {
  expect((await search('rice', server)).status).toBe(401);
  expect((await server.get('/foods/white-rice-cooked/alternatives')).status).toBe(401);
});
