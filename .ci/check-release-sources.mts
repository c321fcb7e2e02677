import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

const sourceMapPaths = globSync('dist/_expo/static/js/{ios,android}/*.map');
assert.equal(sourceMapPaths.length, 2, `Expected one source map per platform, got ${sourceMapPaths.length}`);

for (const path of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] };
  assert.ok(sources.includes('/src/App.tsx'), `${path} does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|test|src\/.*__tests__)\//.test(source)),
    [],
    `${path} lists development sources`,
  );
}
