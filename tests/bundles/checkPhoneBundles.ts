import assert from 'node:assert/strict';
import { exportPhoneBundles } from './exportPhoneBundles';

const MAX_BUNDLE_BYTE_COUNT = 8_000_000;

for (const { platform, byteCount, developmentSources } of exportPhoneBundles()) {
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `The ${platform} bundle has ${byteCount} bytes, expected at most ${MAX_BUNDLE_BYTE_COUNT}.`,
  );
  console.log(`The ${platform} bundle has ${byteCount} bytes and nothing from dev/.`);
}
