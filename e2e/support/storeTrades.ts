import { encodeValue } from '../../mobile/src/storage/envelope';

function writeEntries(entriesJson) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('keyval-store');
    request.onerror = reject;
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      const store = transaction.objectStore('keyval');
      for (const [key, value] of JSON.parse(entriesJson)) store.put(value, key);
      transaction.oncomplete = () => resolve();
      transaction.onerror = reject;
    };
  });
}

/** Writes `trades`, unvalidated, into the storage of a launched preview. The next launch loads them. */
export async function storeTrades(page, trades) {
  const entries = trades.map((trade) => [`trade/${trade.id}`, encodeValue(trade)]);
  await page.evaluate(writeEntries, JSON.stringify(entries));
}
