import { beforeEach, expect, test } from 'bun:test';
import { serverForFile } from './support/server';

const server = serverForFile();
let member;
beforeEach(async () => {
  member = await server.signIn();
});

const search = (query) => member.get(`/drugs?q=${encodeURIComponent(query)}`);
const namesFound = async (query) => (await search(query)).body.map(({ name }) => name);

test('the plain drug comes first, with its rxcui and no dose', async () => {
  expect((await search(' METF')).body[0]).toEqual({
    name: 'Metformin',
    form: 'tablet or capsule',
    rxcui: '1161611',
  });
});

test('a generic name finds its brands, and a British name its drug', async () => {
  expect(await namesFound('tirzepatide')).toEqual(['Tirzepatide', 'Mounjaro', 'Zepbound']);
  expect(await namesFound('paracetamol')).toEqual(['Acetaminophen']);
  expect((await namesFound('glargine insulin'))[0]).toBe('Insulin glargine');
});

test('a query with no words finds nothing, and one that is too long is refused', async () => {
  expect(await namesFound(' .* ')).toEqual([]);
  expect((await search('a'.repeat(201))).body.code).toBe('invalid_request');
});
