import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'app/dist';
const PLATFORMS = ['ios', 'android'];

function readOutputJson(path: string) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

/** Exports the production Hermes bundles, and returns each one's size and the development files in it. */
export function exportPhoneBundles() {
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
    {
      cwd: 'app',
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { fileMetadata } = readOutputJson('metadata.json');

  return PLATFORMS.map((platform) => {
    const bundlePath = fileMetadata[platform].bundle;
    const sources: string[] = readOutputJson(`${bundlePath}.map`).sources;
    const developmentSources = sources.filter(
      (source) => !source.includes('node_modules') && /(^|\/)(dev|tests)\//.test(source),
    );
    return { platform, byteCount: statSync(join(OUTPUT_DIRECTORY, bundlePath)).size, developmentSources };
  });
}
