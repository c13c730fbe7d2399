export function buildPickedFile(name, text) {
  return { name, sizeBytes: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
}
