// Checks the output of `npm run build` and .ci/build-phone-bundles.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {test} = require('node:test');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const resolvePath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments);
const readJson = file => JSON.parse(fs.readFileSync(resolvePath(file), 'utf8'));
const listFiles = directory =>
  fs.readdirSync(resolvePath(directory), {recursive: true});
const isDevelopmentFile = file => /^(dev|test|bench)\//.test(file);

test('the server build holds no development file', () => {
  const files = listFiles('server/dist');
  assert.ok(files.includes('server/src/main.js'));
  assert.deepEqual(files.filter(isDevelopmentFile), []);
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds no development file`, () => {
    const files = readJson(`build/${platform}.bundle.map`).sources.map(source =>
      path.relative(ROOT_DIRECTORY, source),
    );
    assert.ok(files.includes('src/native/index.ts'));
    assert.deepEqual(files.filter(isDevelopmentFile), []);
  });

  test(`every native dependency is autolinked on ${platform}`, () => {
    const {dependencies} = readJson('build/autolinking.json');
    const unlinkedPackages = Object.keys(readJson('package.json').dependencies)
      .filter(name =>
        fs.existsSync(resolvePath('node_modules', name, 'android')),
      )
      .filter(name => !dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinkedPackages, []);
  });

  test(`codegen writes the native interfaces for ${platform}`, () => {
    const files = listFiles(`build/codegen/${platform}`);
    assert.ok(files.some(file => file.endsWith('Spec.h')));
  });
}
