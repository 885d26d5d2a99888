import {test as baseTest, expect} from '@playwright/test';
import {createAppDriver} from './app_driver';

export {expect};

const isLocalUrl = url =>
  ['data:', 'blob:'].includes(url.protocol) || url.hostname === 'localhost';

/**
 * Playwright's `test` with the `app` fixture (see app_driver.js). A test fails
 * if the page logs an error, throws, or requests anything but the preview.
 */
export const test = baseTest.extend({
  page: async ({page}, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (!isLocalUrl(new URL(request.url()))) {
        problems.push(`Network request: ${request.url()}`);
      }
    });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },

  app: ({page}, provideFixture) => provideFixture(createAppDriver(page)),
});
