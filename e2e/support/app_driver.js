/**
 * Returns the `app` fixture: everything that a test does to the phone, as
 * opposed to the interface. It calls the dev handle (dev/preview/dev_handle.js).
 */
export function createAppDriver(page) {
  const callHandle = (methodName, ...parameters) =>
    page.evaluate(
      ([name, values]) => window.deckleDev[name](...values),
      [methodName, parameters],
    );
  const waitForHandle = () => page.waitForFunction(() => window.deckleDev);

  const app = {
    /**
     * Starts the app on a fresh install, after adding a `sample` ('series' or
     * 'large'), `files` (path → text or Buffer) and `settings`.
     */
    async open({sample, files = {}, settings} = {}) {
      await page.goto('/?view=app&start=manual');
      await waitForHandle();
      if (sample) {
        await callHandle('installSample', sample);
      }
      for (const [path, content] of Object.entries(files)) {
        await app.writeFile(path, content);
      }
      if (settings) {
        await callHandle('writeSettings', settings);
      }
      await callHandle('startApp');
    },

    /** Closes and reopens the app. Files and settings stay; conditions reset. */
    async restart() {
      await page.reload();
      await waitForHandle();
    },

    /** Resolves to the sorted paths of all files, or of those that match a RegExp. */
    async listFiles(pathPattern = /./) {
      const paths = await callHandle('listFiles');
      return paths.filter(path => pathPattern.test(path));
    },

    /** Resolves to the first path that matches a RegExp, once there is one. */
    async waitForFile(pathPattern) {
      const result = await page.waitForFunction(
        pattern =>
          window.deckleDev.listFiles().find(path => pattern.test(path)),
        pathPattern,
      );
      return result.jsonValue();
    },

    readFile: path => callHandle('readFile', path),
    readFileBytes: async path =>
      Buffer.from(await callHandle('readFileAsBase64', path), 'base64'),
    writeFile: (path, content) =>
      callHandle(
        'writeFileAsBase64',
        path,
        Buffer.from(content).toString('base64'),
      ),
    renameFile: (sourcePath, destinationPath) =>
      callHandle('renameFile', sourcePath, destinationPath),
    removeFile: path => callHandle('removeFile', path),

    setStorageFull: isFull => callHandle('setStorageFull', isFull),
    setPhotoAccessDenied: isDenied =>
      callHandle('setPhotoAccessDenied', isDenied),
    /** While on, a keyboard covers the bottom whenever a text field has focus. */
    setKeyboardSimulated: isSimulated =>
      callHandle('setKeyboardSimulated', isSimulated),
    setActive: isActive => callHandle('setAppActive', isActive),

    /** Presses Android's back button. In the preview only sheets and overlays hear it. */
    pressBack: () => callHandle('pressBack'),

    /** Sends the app to the background, runs `task`, and brings the app back. */
    async runInBackground(task) {
      await app.setActive(false);
      await task?.();
      await app.setActive(true);
    },

    /** Runs `openPicker`, then gives the picker `files`, as FileChooser.setFiles takes them. */
    async pickFiles(openPicker, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        openPicker(),
      ]);
      await fileChooser.setFiles(files);
    },

    getSharedTexts: () => callHandle('getSharedTexts'),
    getOpenSettingsCount: () => callHandle('getOpenSettingsCount'),
  };
  return app;
}
