import {action, makeObservable, observableRef} from 'mobx';
import * as v from 'valibot';

import {parseRecord} from '../../storage/record_text';

const RECENT_KEYS_STORAGE_KEY = 'deckle.recentPaletteItems';
// More than are shown, because some belong to other projects or cannot run now.
const MAX_RECENT_KEY_COUNT = 30;

/**
 * The handlers of the app's commands, and whether the palette is open.
 *
 * A scope is `{getHandlers(), getContext(), isScreen}`. A handler is `{id, run,
 * isAvailable()}`; the focused screen's handler overrides the app's own.
 */
export class CommandStore {
  scopes = [];
  isPaletteOpen = false;
  /** The keys of the palette items that were chosen last, newest first. */
  recentKeys = [];

  constructor(root) {
    this.root = root;
    makeObservable(this, {
      scopes: observableRef,
      isPaletteOpen: observableRef,
      setScopes: action,
      setPaletteOpen: action,
    });
  }

  /** Reads `recentKeys`. Never rejects. */
  async load() {
    const text = await this.root.services.settingsStorage
      .getItem(RECENT_KEYS_STORAGE_KEY)
      .catch(() => null);
    this.recentKeys = parseRecord(v.array(v.string()), text) ?? [];
  }

  /** Puts a palette item first in `recentKeys`. A failure to store them loses only the order. */
  addRecentKey(key) {
    this.recentKeys = [...new Set([key, ...this.recentKeys])].slice(
      0,
      MAX_RECENT_KEY_COUNT,
    );
    this.root.services.settingsStorage
      .setItem(RECENT_KEYS_STORAGE_KEY, JSON.stringify(this.recentKeys))
      .catch(() => {});
  }

  /** Returns the function that removes `scope` again. */
  addScope(scope) {
    this.setScopes(
      scope.isScreen ? [scope, ...this.scopes] : [...this.scopes, scope],
    );
    return () => this.setScopes(this.scopes.filter(other => other !== scope));
  }

  /** Returns the handler of the command `id`, available or not; else undefined. */
  findHandler(id) {
    return this.scopes
      .flatMap(scope => scope.getHandlers())
      .find(handler => handler.id === id);
  }

  /** Whether the focused screen handles the command `id`. */
  isScreenCommand(id) {
    return this.scopes.some(
      scope =>
        scope.isScreen &&
        scope.getHandlers().some(handler => handler.id === id),
    );
  }

  /** Whether the command `id` can run now. */
  isAvailable(id) {
    const handler = this.findHandler(id);
    return handler !== undefined && Boolean(handler.isAvailable?.() ?? true);
  }

  /** Runs the command `id` if it is available, and returns its result. */
  run(id) {
    return this.isAvailable(id) ? this.findHandler(id).run() : undefined;
  }

  /** Returns the focused screen's `{sceneId}`, which may be empty. */
  getContext() {
    return Object.assign({}, ...this.scopes.map(scope => scope.getContext()));
  }

  setScopes(scopes) {
    this.scopes = scopes;
  }

  setPaletteOpen(isOpen) {
    this.isPaletteOpen = isOpen;
  }
}
