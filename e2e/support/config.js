import {existsSync} from 'node:fs';
import path from 'node:path';
import {DEVICES} from '../../dev/preview/devices';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PORT = process.env.PORT ?? '4173';
const BASE_URL = `http://localhost:${PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap(name =>
      process.env.PATH.split(path.delimiter).map(directory =>
        path.join(directory, name),
      ),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/**
 * The Playwright configuration that tests, screenshots and interface benchmarks
 * share. It builds and serves the preview unless PORT already has a server.
 */
export const BASE_CONFIG = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    baseURL: BASE_URL,
    viewport: {width: DEVICES.phone.width, height: DEVICES.phone.height},
    locale: 'en-US',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: 'vite build --logLevel warn && vite preview --strictPort',
    cwd: ROOT_DIRECTORY,
    env: {PORT},
    url: BASE_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
};
