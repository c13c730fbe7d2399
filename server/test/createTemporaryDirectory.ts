import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a directory that is removed after the suite. `writeFile` returns the file's name. */
export function createTemporaryDirectory() {
  const directory = join(tmpdir(), `lotbook-${randomUUID()}`);
  beforeAll(() => mkdirSync(directory));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeFile(fileName, content) {
    writeFileSync(join(directory, fileName), content);
    return fileName;
  }

  return { directory, writeFile };
}
