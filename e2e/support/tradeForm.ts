export async function clickButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export function getTextField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getTextField(page, label).fill(text);
  }
}

export async function openNewTrade(page) {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await clickButton(page, 'Add trade');
}

export async function openIpoTrade(page, ipoName) {
  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill(ipoName);
  await clickButton(page, `Log trade for ${ipoName}`);
}

export async function openPosition(page, symbol) {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('tab', { name: 'Open positions' }).click();
  await clickButton(page, new RegExp(`^${symbol}, `));
}

export async function openChargeSettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, /Charge settings/);
}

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
