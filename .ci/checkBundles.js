// Fails unless the phone exports are Hermes bytecode and no production export holds dev or test code.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const EXPORTS = [
  {
    directory: 'dist/_expo/static/js/ios',
    extension: '.hbc',
    forbidden: /(^|\/)(dev|desktop|test|e2e)\//,
  },
  {
    directory: 'dist/_expo/static/js/android',
    extension: '.hbc',
    forbidden: /(^|\/)(dev|desktop|test|e2e)\//,
  },
  {
    directory: 'desktop/dist/_expo/static/js/web',
    extension: '.js',
    forbidden: /(^|\/)(dev|test|e2e)\//,
  },
];

function listProjectSources(directory, extension) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(`${extension}.map`))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'))
    .map((source) => source.replace(process.cwd(), ''));
}

for (const { directory, extension, forbidden } of EXPORTS) {
  const sources = listProjectSources(directory, extension);
  assert.ok(
    sources.some((source) => source.endsWith('App.tsx')),
    `${directory} has no ${extension} bundle of the app.`,
  );
  assert.deepEqual(
    sources.filter((source) => forbidden.test(source)),
    [],
  );
  console.log(`${directory}: ${sources.length} project modules, none for development.`);
}
