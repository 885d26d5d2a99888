import {decodeBase64, encodeBase64} from '../../src/utils/encoding';
import {installSampleSeries} from '../sample';
import {installLargeSeries} from '../sample/large_series';
import {installBackButton} from '../stand_ins/back_button';

const SAMPLE_INSTALLERS = {
  series: installSampleSeries,
  large: installLargeSeries,
};

/**
 * Returns the controls that the workbench and Playwright share. Each method
 * takes and resolves to plain JSON. File methods act as another app would:
 * the app sees their effect at its next rescan.
 */
export function createDevHandle(services) {
  const {projectFs, appLifecycle, photoPicker, softKeyboard, systemActions} =
    services;
  return {
    listFiles: () =>
      projectFs
        .dumpEntries()
        .filter(entry => entry.bytes)
        .map(entry => entry.path)
        .sort(),
    readFile: path => projectFs.read(path),
    writeFile: (path, text) => projectFs.write(path, text),
    readFileAsBase64: async path =>
      encodeBase64(await projectFs.readBytes(path)),
    writeFileAsBase64: (path, base64) =>
      projectFs.writeBytes(path, decodeBase64(base64)),
    renameFile: (sourcePath, destinationPath) =>
      projectFs.rename(sourcePath, destinationPath),
    removeFile: path => projectFs.remove(path),

    writeSettings: settings =>
      services.settingsStorage.setItem(
        'deckle.settings',
        JSON.stringify(settings),
      ),
    setStorageFull: isFull => projectFs.setStorageFull(isFull),
    setPhotoAccessDenied: isDenied => photoPicker.setAccessDenied(isDenied),
    setKeyboardSimulated: isSimulated => softKeyboard.setSimulated(isSimulated),
    setAppActive: isActive => appLifecycle.setActive(isActive),
    pressBack: installBackButton(),
    getSharedTexts: () => systemActions.sharedTexts,
    getOpenSettingsCount: () => systemActions.openSettingsCount,

    /** `sampleName` is 'series' or 'large'. Reload or rescan to see it. */
    installSample: sampleName =>
      projectFs.runBatch(SAMPLE_INSTALLERS[sampleName]),

    /** Erases all files and settings. Reload to start as a fresh install. */
    async resetDevice() {
      await projectFs.eraseAndClose();
      localStorage.clear();
    },
  };
}
