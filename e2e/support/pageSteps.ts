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

/** Presses the button named `buttonName` and answers the file picker that it opens. */
export async function chooseFile(page, buttonName, fileName, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
