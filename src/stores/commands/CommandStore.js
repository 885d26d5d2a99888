import {action, makeObservable, observableRef} from 'mobx';

/**
 * The handlers of the app's commands, and whether the palette is open.
 *
 * A scope is `{getHandlers(), getContext(), isScreen}`. A handler is `{id, run,
 * isAvailable()}`; the focused screen's handler overrides the app's own.
 */
export class CommandStore {
  scopes = [];
  isPaletteOpen = false;

  constructor(root) {
    this.root = root;
    makeObservable(this, {
      scopes: observableRef,
      isPaletteOpen: observableRef,
      setScopes: action,
      setPaletteOpen: action,
    });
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

  /** Whether the command `id` can run now. */
  isAvailable(id) {
    const handler = this.findHandler(id);
    return handler !== undefined && Boolean(handler.isAvailable?.() ?? true);
  }

  /** Runs the command `id` if it is available, and returns its result. */
  run(id) {
    return this.isAvailable(id) ? this.findHandler(id).run() : undefined;
  }

  /** Returns the focused screen's `{sceneId, getInput}`; either may be absent. */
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
