/** Presses the button named `buttonName` and answers the file picker that it opens. */
export async function chooseFile(page, buttonName, fileName, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
