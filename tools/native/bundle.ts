import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './run';

const SYSTEM = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${SYSTEM}-bin/hermesc`;

/** Bundles and compiles the JavaScript as a release build does. Returns the bytecode's size. */
export function compileBundle(platform: string): number {
  const folder = mkdtempSync(join(tmpdir(), 'native-bundle-'));
  const source = join(folder, 'main.js');
  const bytecode = join(folder, 'main.hbc');
  try {
    const release = ['--platform', platform, '--dev', 'false', '--minify', 'false'];
    run('expo', 'export:embed', ...release, '--entry-file', 'index.ts', '--bundle-output', source);
    run(HERMESC, '-emit-binary', '-O', '-w', '-out', bytecode, source);
    return statSync(bytecode).size;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
