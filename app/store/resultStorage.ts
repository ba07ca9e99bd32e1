import { nanoid } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '@/device/types';
import type { ResultsState } from './results';

/** At three bytes a character, a row stays below the 2 MB that Android can read. */
export const MAX_ROW_CHARACTERS = 500_000;
const ROW_PREFIX = 'result:';

interface IndexEntry {
  key: string;
  fetchedAt: number;
  rowKeys: string[];
}

interface StoredText {
  json: string;
  rowKeys: string[];
}

function splitText(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_ROW_CHARACTERS;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * A redux-persist storage engine for the unserialised results slice. Each response has its own rows, which are
 * written only when it changes. The index is written after them, so an interrupted write leaves the old cache whole.
 */
export function createResultStorage(storage: KeyValueStorage): Storage {
  let storedTexts = new Map<string, StoredText>();
  let pendingWrite: Promise<unknown> = Promise.resolve();

  async function writeText(json: string): Promise<StoredText> {
    const rows = splitText(json).map((chunk) => ({ rowKey: ROW_PREFIX + nanoid(), chunk }));
    await Promise.all(rows.map(({ rowKey, chunk }) => storage.setItem(rowKey, chunk)));
    return { json, rowKeys: rows.map(({ rowKey }) => rowKey) };
  }

  async function removeUnreferencedRows(index: IndexEntry[]): Promise<void> {
    const referencedKeys = new Set(index.flatMap((entry) => entry.rowKeys));
    const rowKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX));
    await Promise.all(rowKeys.filter((key) => !referencedKeys.has(key)).map((key) => storage.removeItem(key)));
  }

  async function writeState(indexKey: string, { keys, byKey }: ResultsState): Promise<void> {
    const texts = new Map<string, StoredText>();
    const index: IndexEntry[] = [];
    for (const key of keys) {
      const result = byKey[key];
      if (!result) continue;
      const storedText = storedTexts.get(key);
      const text = storedText?.json === result.json ? storedText : await writeText(result.json);
      texts.set(key, text);
      index.push({ key, fetchedAt: result.fetchedAt, rowKeys: text.rowKeys });
    }
    await storage.setItem(indexKey, JSON.stringify(index));
    storedTexts = texts;
    await removeUnreferencedRows(index);
  }

  async function readState(indexKey: string): Promise<ResultsState> {
    const index: IndexEntry[] = JSON.parse((await storage.getItem(indexKey)) ?? '[]');
    const byKey: ResultsState['byKey'] = {};
    await Promise.all(
      index.map(async ({ key, fetchedAt, rowKeys }) => {
        const chunks = await Promise.all(rowKeys.map((rowKey) => storage.getItem(rowKey)));
        if (chunks.includes(null)) return;
        const json = chunks.join('');
        byKey[key] = { json, fetchedAt };
        storedTexts.set(key, { json, rowKeys });
      })
    );
    return { byKey, keys: index.map(({ key }) => key).filter((key) => key in byKey) };
  }

  function enqueueWrite(indexKey: string, { keys, byKey }: ResultsState): Promise<unknown> {
    const write = () => writeState(indexKey, { keys, byKey });
    pendingWrite = pendingWrite.then(write, write);
    return pendingWrite;
  }

  return {
    getItem: readState,
    setItem: enqueueWrite,
    removeItem: (indexKey: string) => enqueueWrite(indexKey, { keys: [], byKey: {} }),
  };
}
