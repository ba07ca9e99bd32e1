import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_CACHED_RESULTS = 100;
export const MAX_CACHED_CHARACTERS = 12_000_000;

export interface CachedResult {
  json: string;
  fetchedAt: number;
}

export interface ResultsState {
  byKey: Record<string, CachedResult>;
  /** The keys of `byKey`, most recently used first. */
  keys: string[];
}

const initialState: ResultsState = { byKey: {}, keys: [] };

function moveToFront(keys: string[], key: string): string[] {
  return [key, ...keys.filter((otherKey) => otherKey !== key)];
}

function keepKeys(state: ResultsState, keys: string[]): void {
  state.keys = keys;
  state.byKey = Object.fromEntries(Object.entries(state.byKey).filter(([key]) => keys.includes(key)));
}

/** Evicts the least recently used results. The newest one stays, whatever its size. */
function evictResults(state: ResultsState): void {
  let characterCount = 0;
  const retainedKeys = state.keys.slice(0, MAX_CACHED_RESULTS).filter((key, index) => {
    characterCount += state.byKey[key]?.json.length ?? 0;
    return index === 0 || characterCount <= MAX_CACHED_CHARACTERS;
  });
  keepKeys(state, retainedKeys);
}

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    resultCached(state, { payload: { key, ...result } }: PayloadAction<CachedResult & { key: string }>) {
      state.byKey[key] = result;
      state.keys = moveToFront(state.keys, key);
      evictResults(state);
    },
    resultUsed(state, { payload: key }: PayloadAction<string>) {
      if (state.keys.indexOf(key) > 0) state.keys = moveToFront(state.keys, key);
    },
    resultRemoved(state, { payload: removedKey }: PayloadAction<string>) {
      keepKeys(
        state,
        state.keys.filter((key) => key !== removedKey)
      );
    },
    resultsCleared: () => initialState,
  },
});

export const { resultCached, resultUsed, resultRemoved, resultsCleared } = resultsSlice.actions;
