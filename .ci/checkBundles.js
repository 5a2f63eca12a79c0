// Checks what `npm run build` wrote: Hermes bytecode, free of tooling, within its size budget.
const assert = require('node:assert');
const { readFileSync } = require('node:fs');

const BUDGET_BYTES = 8_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

const read = (file) => readFileSync(`app/dist/${file}`);
const { fileMetadata } = JSON.parse(read('metadata.json'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  assert.equal(
    read(bundle).toString('hex', 0, 8),
    HERMES_MAGIC,
    `${bundle} is not Hermes bytecode`,
  );

  const ours = JSON.parse(read(`${bundle}.map`)).sources.filter(
    (file) => !file.includes('node_modules'),
  );
  assert.ok(
    ours.some((file) => file.endsWith('startApp.jsx')),
    'The source map does not list the app',
  );
  assert.deepEqual(
    ours.filter((file) => /(^|\/)(dev|test|server)\//.test(file)),
    [],
  );

  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const bytes = [...files].reduce((sum, file) => sum + read(file).length, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode and assets`);
  assert.ok(bytes < BUDGET_BYTES, `${platform} is over its budget`);
}
