import {action, extendObservable, makeObservable, observableRef} from 'mobx';
import * as v from 'valibot';
import {PUNCTUATION_PRESETS} from '../editor/punctuation_presets';
import {i18n} from '../locales';
import {parseJson} from '../storage/record_text';

const STORAGE_KEY = 'deckle.settings';

export const WPM_RANGE = {min: 50, max: 1000};
export const PAGE_FONT_SIZE_RANGE = {min: 14, max: 28};

const integerIn = ({min, max}) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const lastEditSchema = v.object({
  projectId: v.string(),
  sceneId: v.string(),
  sceneTitle: v.string(),
  bookTitle: v.string(),
  chapterNumber: v.number(),
  excerpt: v.string(),
  selection: v.object({start: v.number(), end: v.number()}),
});

// A value that is absent or invalid reads as its default.
const settingsSchema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark', 'sepia']), 'system'),
  accent: v.fallback(v.nullable(v.pipe(v.string(), v.hexColor())), null),
  punctuationPreset: v.fallback(
    v.picklist(PUNCTUATION_PRESETS.map(preset => preset.code)),
    'en-US',
  ),
  wpm: v.fallback(integerIn(WPM_RANGE), 250),
  pageFontSize: v.fallback(integerIn(PAGE_FONT_SIZE_RANGE), 18),
  isGrammarCheckEnabled: v.fallback(v.boolean(), true),
  lastProjectId: v.fallback(v.nullable(v.string()), null),
  lastEdit: v.fallback(v.nullable(lastEditSchema), null),
});

const SETTING_KEYS = Object.keys(settingsSchema.entries);

/** The device's settings, as observable properties named as in the schema. */
export class SettingsStore {
  constructor(root) {
    this.root = root;
    makeObservable(this, {assign: action});
    extendObservable(
      this,
      v.parse(settingsSchema, {}),
      Object.fromEntries(SETTING_KEYS.map(key => [key, observableRef])),
    );
  }

  async load() {
    const {settingsStorage} = this.root.services;
    const text = await settingsStorage.getItem(STORAGE_KEY).catch(() => null);
    this.assign({...parseJson(text)});
  }

  /** Applies `patch` at once, and stores it. */
  update(patch) {
    this.assign(patch);
    const text = JSON.stringify(v.parse(settingsSchema, this));
    const isWritersChoice = !('lastEdit' in patch || 'lastProjectId' in patch);
    this.root.services.settingsStorage.setItem(STORAGE_KEY, text).catch(() => {
      if (isWritersChoice) {
        const message = i18n.t('storage.notices.settingsNotSaved');
        this.root.notices.show({message, tone: 'error'});
      }
    });
  }

  assign(patch) {
    Object.assign(this, v.parse(settingsSchema, {...this, ...patch}));
  }
}
