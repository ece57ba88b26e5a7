import type { Page } from '@playwright/test';

export type Place = 'localStorage' | 'sessionStorage' | 'cookies' | 'IndexedDB' | 'OPFS' | 'caches';

async function inBrowser(): Promise<Record<Place, string>> {
  /** Binary values as their bytes, and everything else as JSON. */
  async function flatten(value: unknown): Promise<BlobPart[]> {
    if (value instanceof Blob) return [await value.arrayBuffer()];
    if (value instanceof ArrayBuffer || ArrayBuffer.isView(value)) return [value as BlobPart];
    if (typeof value !== 'object' || value === null) return [`${value},`];
    return (await Promise.all(Object.values(value).map(flatten))).flat();
  }
  const answerOf = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));

  async function everyRecord() {
    const records = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await answerOf(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        records.push(await answerOf(database.transaction(store).objectStore(store).getAll()));
      }
      database.close();
    }
    return records;
  }
  async function everyFile(folder: FileSystemDirectoryHandle): Promise<unknown[]> {
    const files = [];
    for await (const entry of folder.values()) {
      files.push(await (entry.kind === 'file' ? entry.getFile() : everyFile(entry)));
    }
    return files;
  }
  async function everyResponse() {
    const bodies = [];
    for (const name of await caches.keys()) {
      for (const response of await (await caches.open(name)).matchAll())
        bodies.push(await response.blob());
    }
    return bodies;
  }

  const places = {
    localStorage: Object.entries(localStorage),
    sessionStorage: Object.entries(sessionStorage),
    cookies: document.cookie,
    IndexedDB: await everyRecord(),
    OPFS: await everyFile(await navigator.storage.getDirectory()),
    caches: await everyResponse(),
  };
  const encoded = Object.entries(places).map(async ([place, values]) => {
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(await flatten(values)));
    await new Promise((resolve) => (reader.onloadend = resolve));
    return [place, (reader.result as string).split(',')[1] ?? ''];
  });
  return Object.fromEntries(await Promise.all(encoded));
}

/** Closes the app, and gives every byte that its origin has stored in the browser. */
export async function readBrowserStorage(page: Page): Promise<[Place, Buffer][]> {
  await page.goto('/health');
  return Object.entries(await page.evaluate(inBrowser)).map(([place, base64]) => [
    place as Place,
    Buffer.from(base64, 'base64'),
  ]);
}
