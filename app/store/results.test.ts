import { MAX_CACHED_CHARACTERS, MAX_CACHED_RESULTS, resultCached, resultsSlice, resultUsed } from './results';

const cache = (key: string, length = 1) => resultCached({ key, json: 'x'.repeat(length), fetchedAt: 0 });
const applyActions = (actions) => actions.reduce(resultsSlice.reducer, undefined);

test('the least recently used result is evicted when the cache is full', () => {
  const length = MAX_CACHED_CHARACTERS / 2;

  const state = applyActions([cache('a', length), cache('b', length), resultUsed('a'), cache('c', length)]);

  expect(Object.keys(state.byKey)).toEqual(['a', 'c']);
});

test('the number of results is bounded', () => {
  const state = applyActions(Array.from({ length: MAX_CACHED_RESULTS + 5 }, (_item, index) => cache(`key${index}`)));

  expect(Object.keys(state.byKey)).toHaveLength(MAX_CACHED_RESULTS);
});

test('a result larger than the whole cache is kept', () => {
  expect(applyActions([cache('a', MAX_CACHED_CHARACTERS + 1)]).keys).toEqual(['a']);
});
