import { createMemoryStorage } from '@testing/testDevice';
import { createResultStorage, MAX_ROW_CHARACTERS } from './resultStorage';

function buildState(texts: Record<string, string>) {
  const entries = Object.entries(texts).map(([key, json]) => [key, { json, fetchedAt: 1 }]);
  return { keys: Object.keys(texts), byKey: Object.fromEntries(entries) };
}

async function storeState(texts: Record<string, string>) {
  const storage = createMemoryStorage();
  const engine = createResultStorage(storage);
  await engine.setItem('index', buildState(texts));
  return { storage, engine };
}

test('a large response is stored in rows below 2 MB and read back whole', async () => {
  const json = '€'.repeat(3_000_000);
  const { storage } = await storeState({ large: json });

  expect(Math.max(...[...storage.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(2_000_000);
  expect((await createResultStorage(storage).getItem('index')).byKey.large.json === json).toBe(true);
});

test('a row never ends inside a surrogate pair', async () => {
  const { storage } = await storeState({ emoji: `${'x'.repeat(MAX_ROW_CHARACTERS - 1)}🍕` });

  expect([...storage.rows.values()].every((row) => row.isWellFormed())).toBe(true);
});

test('caching a result does not write the others again', async () => {
  const { storage, engine } = await storeState({ first: 'one' });
  const setItem = jest.spyOn(storage, 'setItem');

  await engine.setItem('index', buildState({ second: 'two', first: 'one' }));

  expect(setItem.mock.calls.map(([, value]) => value)).not.toContain('one');
});

test('an interrupted write leaves the previous cache whole', async () => {
  const { storage, engine } = await storeState({ first: 'old' });
  const { setItem } = storage;
  storage.setItem = (key, value) => (key === 'index' ? Promise.reject(new Error('ENOSPC')) : setItem(key, value));

  await expect(engine.setItem('index', buildState({ first: 'new' }))).rejects.toThrow('ENOSPC');

  expect(await createResultStorage(storage).getItem('index')).toEqual(buildState({ first: 'old' }));
});
