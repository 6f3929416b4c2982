import { exec, execFile } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

const CHECKOUT_DIRECTORY = join(__dirname, '../..');
const BUILD_TIMEOUT_MS = 300_000;

const deploymentDirectory = mkdtempSync(join(tmpdir(), 'kezek-deployment-'));
const webDirectory = join(deploymentDirectory, 'lib/web');

const environment = {
  ...process.env,
  NODE_ENV: 'production',
  NODE_PATH: '',
  GCLOUD_PROJECT: 'demo-deployment',
  METADATA_SERVER_DETECTION: 'none',
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_PROJECT_ID: 'demo-deployment',
};

function runNpm(args, { cwd = CHECKOUT_DIRECTORY, env = {} } = {}) {
  return promisify(exec)(`npm ${args}`, { cwd, env: { ...environment, ...env } });
}

/** The checkout's locked versions are in npm's cache, so the install needs no network. */
async function installDependencies() {
  const lockfile = JSON.parse(readFileSync(join(CHECKOUT_DIRECTORY, 'package-lock.json'), 'utf8'));
  const packages = Object.entries(lockfile.packages).filter(
    ([path, { link }]) => path.startsWith('node_modules/') && !link,
  );

  copyFileSync(join(CHECKOUT_DIRECTORY, 'functions/package.json'), join(deploymentDirectory, 'package.json'));
  writeFileSync(
    join(deploymentDirectory, 'package-lock.json'),
    JSON.stringify({ ...lockfile, packages: { '': lockfile.packages.functions, ...Object.fromEntries(packages) } }),
  );
  await runNpm('install --omit=dev --prefer-offline --no-audit --no-fund', { cwd: deploymentDirectory });
}

/** The page with every script, style sheet and font that it can load. */
function readPageFiles(pageName) {
  const manifest = JSON.parse(readFileSync(join(webDirectory, '.vite/manifest.json'), 'utf8'));

  function listChunkFiles(chunkName) {
    const { file, css = [], assets = [], imports = [], dynamicImports = [] } = manifest[chunkName];
    return [file, ...css, ...assets, ...[...imports, ...dynamicImports].flatMap(listChunkFiles)];
  }

  return [pageName, 'logo.svg', ...new Set(listChunkFiles(pageName))].map((path) =>
    readFileSync(join(webDirectory, path)),
  );
}

beforeAll(async () => {
  await runNpm(`run build:functions -- --outfile="${join(deploymentDirectory, 'lib/index.js')}"`);
  await runNpm(`run build:web -- --manifest --outDir "${webDirectory}"`);
}, BUILD_TIMEOUT_MS);

afterAll(() => rmSync(deploymentDirectory, { recursive: true }));

test(
  'the functions bundle installs and loads outside the checkout',
  async () => {
    await installDependencies();

    const script = 'Object.keys(require("./")).sort().join()';
    const { stdout } = await promisify(execFile)(process.execPath, ['-p', script], {
      cwd: deploymentDirectory,
      env: environment,
    });

    expect(stdout.trim()).toBe('executeCommand,executeTaskCommand,handleHttpRequest,signIn');
  },
  BUILD_TIMEOUT_MS,
);

test('the guest page is at most 150 KB gzipped, fonts included', () => {
  const byteCount = readPageFiles('guest.html').reduce((sum, content) => sum + gzipSync(content).length, 0);

  expect(byteCount).toBeLessThanOrEqual(150_000);
});

test('the guest page loads neither the console nor the Firebase SDK', () => {
  expect(
    readPageFiles('guest.html')
      .join()
      .match(/firebase|mantine|deactivateEmployee/i)?.[0],
  ).toBeUndefined();
});

test('the console contains no emulator setting', () => {
  expect(readPageFiles('admin.html').join().includes('demo-kezek')).toBe(false);
});

test.each([
  ['build:web', 'VITE_FIREBASE_API_KEY'],
  ['manage-business -- list', 'GOOGLE_CLOUD_PROJECT'],
])('"npm run %s" fails with the name of the missing setting %s', async (script, name) => {
  const env = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080', [name]: '' };

  await expect(runNpm(`run ${script}`, { env })).rejects.toThrow(`${name} is missing`);
});
