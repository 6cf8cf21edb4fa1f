import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'constants', 'plugins'];

/** Generates both native projects in a temporary directory and returns its path. */
export function runPrebuild(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'duedot-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, input), join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    join(PROJECT_ROOT, 'node_modules'),
    join(outputDirectory, 'node_modules'),
    'junction',
  );
  // The widget plugin writes its files relative to the working directory.
  execFileSync(
    process.execPath,
    [join(PROJECT_ROOT, 'scripts/expo.mjs'), 'prebuild', '--no-install'],
    { cwd: outputDirectory, stdio: 'pipe' },
  );
  return outputDirectory;
}
