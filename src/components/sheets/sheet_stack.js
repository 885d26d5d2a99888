import {action, computed, makeObservable, observableRef} from 'mobx';

import {createId} from '../../domain/ids';
import {i18n} from '../../locales';
import {ConfirmSheet} from './confirm_sheet';
import {MenuSheet} from './menu_sheet';
import {OptionSheet} from './option_sheet';
import {PromptSheet} from './prompt_sheet';

/**
 * The open sheets. Each method shows one and resolves when it starts to close.
 * Sheets are views in the app's tree, not native modals, so one may open above
 * another, or right after another, on both platforms.
 */
export class SheetStack {
  /** Mounted sheets, bottom first. */
  entries = [];
  /** The entries that are not closing. */
  openEntries = [];

  /** `onOpen` is called before each sheet is shown. */
  constructor(onOpen) {
    this.onOpen = onOpen;
    makeObservable(this, {
      entries: observableRef,
      openEntries: observableRef,
      isOpen: computed,
      open: action,
      markClosing: action,
      removeEntry: action,
    });
  }

  /** Whether any sheet is open. Observable. */
  get isOpen() {
    return this.openEntries.length > 0;
  }

  /** The entry that takes input, if any. */
  get topEntry() {
    return this.openEntries[this.openEntries.length - 1];
  }

  /**
   * Renders `<Component {...props} close={close} />`, whose root is a Sheet.
   * Resolves with the argument of `close`, or undefined if dismissed.
   */
  open(Component, props = {}) {
    this.onOpen();
    return new Promise(resolve => {
      const entry = {id: createId(), Component, props, resolve};
      this.entries = [...this.entries, entry];
      this.openEntries = [...this.openEntries, entry];
    });
  }

  /**
   * Asks `{title, message, confirmLabel, cancelLabel, isDestructive}`.
   * Resolves with a boolean.
   */
  async confirm(options) {
    return (await this.open(ConfirmSheet, options)) === true;
  }

  /** Asks whether to discard typed text. Resolves with a boolean. */
  confirmDiscard() {
    return this.confirm({
      title: i18n.t('discard.title'),
      message: i18n.t('discard.message'),
      confirmLabel: i18n.t('discard.confirm'),
      cancelLabel: i18n.t('discard.cancel'),
      isDestructive: true,
    });
  }

  /**
   * Asks for text: `{title, message, label, initialValue, confirmLabel,
   * validate, onSubmit, inputProps}`. `validate(text)` returns a message or
   * null, and defaults to the rule for names. If `onSubmit(text)` throws, the
   * sheet stays open and shows why. Resolves with the trimmed text, or
   * undefined.
   */
  prompt(options) {
    return this.open(PromptSheet, options);
  }

  /**
   * Shows `{title, subtitle, actions}`. An action is `{label, detail, icon,
   * onPress, isDestructive, isDisabled}`; falsy ones are skipped. `onPress`
   * runs as the menu closes, and an error from it becomes a notice.
   */
  showMenu(options) {
    return this.open(MenuSheet, options);
  }

  /**
   * Picks one of `{title, options, selectedValue, emptyMessage, action}`. An
   * option is `{value, label, detail, section, icon, leading}`. `action` is
   * `{label, icon, onPress}`, a button that closes the sheet first. Long lists
   * get a search field. Resolves with the value, or undefined.
   */
  pickOption({selectedValue, ...options}) {
    return this.open(OptionSheet, {...options, initialValues: [selectedValue]});
  }

  /** Like pickOption, with `selectedValues`. Resolves with an array, or undefined. */
  pickOptions({selectedValues = [], ...options}) {
    return this.open(OptionSheet, {
      ...options,
      initialValues: selectedValues,
      isMultiple: true,
    });
  }

  /** For SheetFrame: `entry` has started to close. */
  markClosing(entry) {
    this.openEntries = this.openEntries.filter(other => other !== entry);
  }

  /** For SheetFrame: `entry` has left the screen. */
  removeEntry(entry) {
    this.entries = this.entries.filter(other => other !== entry);
  }
}
