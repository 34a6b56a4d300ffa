import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { listFiles } from '../../content/build/sources.js';
import { TEST_LOGINS } from '../../dev/seed/index.js';
import { exportApp } from '../support/exportApp.js';

const PLATFORMS = ['ios', 'android'];
const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

// Without bytecode the bundles can be searched as text. A release is not minified either.
const build = await exportApp(
  'frontend',
  [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
  ],
  SETTINGS,
);
after(build.remove);

function readOutput(platform, extension) {
  const filePath = listFiles(build.directory).find(
    (file) => file.includes(platform) && file.endsWith(extension),
  );
  return readFileSync(filePath, 'utf8');
}

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle is built from the app, the rules and libraries alone`, () => {
    const { sources } = JSON.parse(readOutput(platform, '.js.map'));
    const directories = new Set(
      sources.filter((source) => source.startsWith('/')).map((source) => source.split('/')[1]),
    );
    assert.deepEqual([...directories].sort(), ['frontend', 'node_modules', 'rules']);
  });

  test(`the ${platform} bundle holds the address from each build setting`, () => {
    const bundle = readOutput(platform, '.js');
    assert.deepEqual(
      Object.values(SETTINGS).filter((url) => !bundle.includes(url)),
      [],
    );
  });

  test(`the ${platform} bundle holds no test login and no dev panel`, () => {
    const bundle = readOutput(platform, '.js');
    const devStrings = [
      ...TEST_LOGINS.map(({ email }) => email),
      'Dev panel',
      'ASCENTILE_DEV_CONFIG',
    ];
    assert.ok(bundle.includes('Send me a code'));
    assert.deepEqual(
      devStrings.filter((text) => bundle.includes(text)),
      [],
    );
  });
}
