// Fails when an exported phone bundle is too large, or holds a file from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_000_000;
const [outputDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bytecodePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const { size } = statSync(bytecodePath);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} files`);

  assert.ok(sources.includes('/src/App.js'), 'The source map does not list /src/App.js');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );
  assert.ok(size < MAX_BYTECODE_BYTES, `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
