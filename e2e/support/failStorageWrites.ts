/** Makes the preview's storage reject every write. Returns the function that restores it. */
export async function failStorageWrites(page) {
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Injected write failure', 'QuotaExceededError');
    };
  });
  return () => page.evaluate((put) => void (IDBObjectStore.prototype.put = put), originalPut);
}
