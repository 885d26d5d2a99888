import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../../e2e/support/config';

export default defineConfig(BASE_CONFIG, {
  testMatch: 'capture.js',
  use: {deviceScaleFactor: Number(process.env.SCALE ?? 1)},
});
