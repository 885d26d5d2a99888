import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from './e2e/support/config';

export default defineConfig(BASE_CONFIG, {testDir: 'e2e'});
