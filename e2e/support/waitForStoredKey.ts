import { expect } from '@playwright/test';

/** Waits until the preview's storage holds `key`, for a write that has no visible result. */
export async function waitForStoredKey(page, key) {
  async function listStoredKeys() {
    const { origins } = await page.context().storageState({ indexedDB: true });
    const stores = origins
      .flatMap((origin) => origin.indexedDB)
      .flatMap((database) => database.stores);
    return stores.flatMap((store) => store.records.map((record) => record.key));
  }
  await expect.poll(listStoredKeys).toContain(key);
}
