// Fails if an exported phone bundle contains development code. Reads the source maps in dist/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench)\/|\/node_modules\/sql\.js\/|\.test\.tsx?$/;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = join('dist/_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );

  // The pattern assumes this path format, and would match nothing in another.
  assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains development code`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or sql.js`);
}
