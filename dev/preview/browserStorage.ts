import type { KeyValueStorage } from '@/device/types';

const STORE_NAME = 'entries';

function toPromise<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** IndexedDB, because the largest responses exceed the quota of localStorage. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = toPromise(openRequest);
  const openStore = async (mode: IDBTransactionMode) =>
    (await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);

  return {
    getItem: async (key) => (await toPromise((await openStore('readonly')).get(key))) ?? null,
    async setItem(key, value) {
      await toPromise((await openStore('readwrite')).put(value, key));
    },
    removeItem: async (key) => toPromise((await openStore('readwrite')).delete(key)),
    getAllKeys: async () => (await toPromise((await openStore('readonly')).getAllKeys())).map(String),
  };
}
