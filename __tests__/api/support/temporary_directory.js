import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'deckle-test-'));

afterAll(() => rmSync(rootDirectory, {recursive: true, force: true}));

/** Returns a new directory that is removed after the test file has run. */
export function createTemporaryDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'device-'));
}
