import {action, computed, makeObservable, observableRef} from 'mobx';
import * as v from 'valibot';

import {ExtensionFailure} from '../../domain/extensions/limits';
import {validateManifest} from '../../domain/extensions/manifest';
import {createResult} from '../../domain/extensions/results';
import {evaluateExpression} from '../../domain/extensions/sandbox';
import {i18n} from '../../locales';
import {ExtensionFiles} from '../../storage/extension_files';
import {parseRecord} from '../../storage/record_text';
import overusedWords from './built_in/overused_words.json';
import pointOfView from './built_in/point_of_view.json';
import {createExtensionInput} from './extension_input';
import {describeFailure, describeProblem} from './extension_messages';

const STORAGE_KEY = 'deckle.disabledExtensions';
const BUILT_IN_MANIFESTS = [overusedWords, pointOfView];

const disabledEntriesSchema = v.array(
  v.object({id: v.string(), failureMessage: v.nullable(v.string())}),
);

// Of the files that share an id, the first one wins.
function markDuplicates(files) {
  return files.map(file => {
    const id = file.manifest?.id;
    return id && files.find(other => other.manifest?.id === id) !== file
      ? {fileName: file.fileName, problem: {reason: 'idInUse', field: 'id'}}
      : file;
  });
}

/** The extensions on this device: the built-in ones, and those in `Extensions/`. */
export class ExtensionStore {
  /** `{fileName, manifest}` or `{fileName, problem}`; a built-in has no file name. */
  files = [];
  disabledEntries = [];
  isDirectoryUnavailable = false;
  lastFileTask = Promise.resolve();

  constructor(root) {
    this.root = root;
    this.storage = new ExtensionFiles(root.services.projectFs);
    this.builtInFiles = BUILT_IN_MANIFESTS.map(validateManifest);
    makeObservable(this, {
      files: observableRef,
      disabledEntries: observableRef,
      isDirectoryUnavailable: observableRef,
      items: computed,
      assign: action,
    });
  }

  /** Each manifest, with `fileName`, `isBuiltIn`, `isEnabled` and `failureMessage`. */
  get items() {
    return this.files
      .filter(file => file.manifest)
      .map(({manifest, fileName}) => {
        const entry = this.disabledEntries.find(({id}) => id === manifest.id);
        return {
          ...manifest,
          fileName,
          isBuiltIn: !fileName,
          isEnabled: !entry,
          failureMessage: entry?.failureMessage ?? null,
        };
      });
  }

  get enabledItems() {
    return this.items.filter(extension => extension.isEnabled);
  }

  /** `{fileName, message}` for each file in the directory that is not a valid manifest. */
  get refusedFiles() {
    return this.files
      .filter(file => file.problem)
      .map(({fileName, problem}) => ({
        fileName,
        message: describeProblem(problem),
      }));
  }

  /** Runs at start-up. Never rejects. */
  async load() {
    const {settingsStorage} = this.root.services;
    const text = await settingsStorage.getItem(STORAGE_KEY).catch(() => null);
    const disabledEntries = parseRecord(disabledEntriesSchema, text) ?? [];
    this.assign({disabledEntries, files: this.builtInFiles});
    await this.refresh();
  }

  /** Takes over outside changes to the directory. Never rejects. */
  refresh() {
    return this.runFileTask(() => this.readFiles());
  }

  /**
   * Lets the writer pick a manifest, which replaces one with the same id.
   * Resolves to `{manifest, isUpdate}`, to `{problemMessage}`, or to null.
   */
  async importManifest() {
    const {documentPicker} = this.root.services;
    const pickedFile = await documentPicker.pickFile({kind: 'json'});
    return pickedFile && this.runFileTask(() => this.installFile(pickedFile));
  }

  /** Deletes a file of `items` or `refusedFiles`. */
  removeFile(fileName) {
    return this.runFileTask(async () => {
      await this.storage.remove(fileName);
      await this.readFiles();
    });
  }

  setEnabled(id, isEnabled, failureMessage = null) {
    const otherEntries = this.disabledEntries.filter(entry => entry.id !== id);
    const disabledEntries = isEnabled
      ? otherEntries
      : [...otherEntries, {id, failureMessage}];
    this.assign({disabledEntries});
    this.root.services.settingsStorage
      .setItem(STORAGE_KEY, JSON.stringify(disabledEntries))
      .catch(() => this.showError(i18n.t('storage.notices.settingsNotSaved')));
  }

  /** Returns `{extension, command}` for each command that can run now. */
  listCommands({sceneId}) {
    if (!this.root.project?.isAvailable) {
      return [];
    }
    return this.enabledItems.flatMap(extension =>
      extension.commands
        .filter(command => command.requires !== 'scene' || sceneId)
        .map(command => ({extension, command})),
    );
  }

  /**
   * Runs an item of `listCommands`, and resolves to its result (see
   * createResult). If it fails, disables the extension with a notice. Resolves
   * to null then, and once `options.isCancelled()` returns true.
   */
  async runCommand({extension, command}, options = {}) {
    const input = await createExtensionInput(this.root.project, options);
    try {
      const value = await evaluateExpression(
        command.expression,
        input,
        options,
      );
      return createResult(command.result, value);
    } catch (error) {
      if (!(error instanceof ExtensionFailure)) {
        throw error;
      }
      if (error.reason !== 'cancelled') {
        this.disableAfterFailure(extension, error);
      }
      return null;
    }
  }

  disableAfterFailure({id, name}, failure) {
    const reason = describeFailure(failure);
    this.setEnabled(id, false, reason);
    this.showError(i18n.t('extensions.disabledNotice', {name, reason}));
  }

  async installFile(pickedFile) {
    const {manifest, text, problem} =
      await this.storage.readPickedFile(pickedFile);
    const existing = this.items.find(({id}) => id === manifest?.id);
    if (problem || existing?.isBuiltIn) {
      const cause = problem ?? {reason: 'idInUse', field: 'id'};
      return {problemMessage: describeProblem(cause)};
    }
    const {id} = manifest;
    await this.storage.write({id, text, fileName: existing?.fileName});
    this.setEnabled(id, true);
    await this.readFiles();
    return {manifest, isUpdate: Boolean(existing)};
  }

  async readFiles() {
    try {
      const files = [...this.builtInFiles, ...(await this.storage.readAll())];
      this.assign({
        files: markDuplicates(files),
        isDirectoryUnavailable: false,
      });
    } catch {
      this.assign({isDirectoryUnavailable: true});
    }
  }

  runFileTask(task) {
    const result = this.lastFileTask.then(task);
    this.lastFileTask = result.catch(() => {});
    return result;
  }

  showError(message) {
    this.root.notices.show({message, tone: 'error'});
  }

  assign(patch) {
    Object.assign(this, patch);
  }
}
