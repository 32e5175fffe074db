/** Exports the release bundles and checks that they contain no test login and no stand-in. */
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEMO_PASSWORD } from '../dev/demo/logins.js';
import { exportApp } from '../dev/expo.js';
import { PASSWORD as TEST_PASSWORD } from '../test/support/shop.js';

const PLATFORMS = ['ios', 'android', 'web'];
const API_URL = 'https://till.example.com/api';
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../.cache/bundles', import.meta.url));
const FORBIDDEN_STRINGS = [DEMO_PASSWORD, TEST_PASSWORD, 'corktally.test'];

const isDevOrTestSource = (path) => /^\/?(dev|test)\//.test(path);

async function checkBundle(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.js'));
  assert.equal(fileNames.length, 1, `Expected 1 ${platform} bundle, found ${fileNames.length}`);
  const bundlePath = join(directory, fileNames[0]);

  const code = await readFile(bundlePath, 'utf8');
  assert.ok(code.includes(API_URL), `${bundlePath} lacks EXPO_PUBLIC_API_URL=${API_URL}`);
  for (const text of FORBIDDEN_STRINGS)
    assert.ok(!code.includes(text), `${bundlePath} contains "${text}"`);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  assert.ok(sources.includes('/app/App.js'), `${bundlePath}.map lacks the source /app/App.js`);
  assert.deepEqual(sources.filter(isDevOrTestSource), []);
  console.info(`${platform} bundle: ${sources.length} modules, none from dev/ or test/`);
}

await exportApp({
  platforms: PLATFORMS,
  outputDir: OUTPUT_DIRECTORY,
  apiUrl: API_URL,
  sourceMaps: true,
});
for (const platform of PLATFORMS) await checkBundle(platform);
