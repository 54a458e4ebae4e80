// A stand-in for MMKV's files and the keychain, both of which outlive a run of the app.
const mockPhone = { files: new Map(), keychain: new Map(), open: new Map(), locked: false };

jest.mock('expo-secure-store', () => ({
  getItem: (key) => {
    if (mockPhone.locked) throw new Error('User interaction is not allowed');
    return mockPhone.keychain.get(key) ?? null;
  },
  setItem: (key, value) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => mockPhone.keychain.delete(key),
}));

jest.mock('react-native-mmkv', () => ({
  existsMMKV: (id) => mockPhone.files.has(id),
  deleteMMKV: (id) => {
    if (mockPhone.open.has(id)) throw new Error('Crashes at the next return to the front');
    mockPhone.files.delete(id);
  },
  createMMKV: ({ id, encryptionKey }) => {
    if (!mockPhone.open.has(id)) mockPhone.open.set(id, encryptionKey);
    if (!mockPhone.files.has(id)) mockPhone.files.set(id, { key: encryptionKey, values: new Map() });
    const { key, values } = mockPhone.files.get(id);
    if (key !== mockPhone.open.get(id)) throw new Error('Opened with the wrong key');
    return {
      getAllKeys: () => [...values.keys()],
      getString: (name) => values.get(name),
      set: (name, value) => {
        if (value === 'too much') throw new Error('Disk full');
        values.set(name, value);
      },
      remove: (name) => values.delete(name),
      clearAll: () => values.clear(),
    };
  },
}));

const ACCOUNT = {
  token: 'token',
  userId: '7b1f3c52-64a0-4c8e-9d57-0e2a6f4b8c11',
  phone: '+12025550100',
  role: 'member',
  isNew: false,
};

function restart() {
  jest.resetModules();
  mockPhone.open.clear();
}
const open = () => require('@/lib/store/deviceStorage').openDeviceStorage(ACCOUNT.userId, () => {});
const sessions = () => require('@/lib/account/session');

beforeEach(async () => {
  Object.assign(mockPhone, { files: new Map(), keychain: new Map(), locked: false });
  restart();
  await (await open()).write([['meal', 'rice']]);
});

test('erasing leaves no record and no key, and deletes no open file', async () => {
  await (await open()).destroy();
  expect([...mockPhone.files.values()].map(({ values }) => values.size)).toEqual([0]);
  expect(mockPhone.keychain.size).toBe(0);
});

test('what is logged after signing out and in again can be read after a restart', async () => {
  await (await open()).destroy();
  await (await open()).write([['meal', 'dal']]);
  restart();
  expect((await open()).get('meal')).toBe('dal');
});

test('a file restored without its key gives way to an empty store', async () => {
  mockPhone.keychain.clear();
  restart();
  expect((await open()).keys()).toEqual([]);
});

test('a keychain that cannot be read yet costs no record', async () => {
  restart();
  mockPhone.locked = true;
  await expect(open()).rejects.toThrow('not allowed');
  mockPhone.locked = false;
  expect((await open()).get('meal')).toBe('rice');
});

test('a write that fails part-way leaves all as it was', async () => {
  const storage = await open();
  const writes = [
    ['moved', 'rice'],
    ['meal', undefined],
    ['next', 'too much'],
  ];
  await expect(storage.write(writes)).rejects.toThrow('Disk full');
  expect([storage.keys(), storage.get('meal')]).toEqual([['meal'], 'rice']);
});

test('a sign-in outlives a restart, but not the removal of the app', () => {
  sessions().saveSession(ACCOUNT);
  restart();
  expect(sessions().session.get()).toEqual(ACCOUNT);
  mockPhone.files.clear();
  restart();
  expect(sessions().session.get()).toBeUndefined();
});
