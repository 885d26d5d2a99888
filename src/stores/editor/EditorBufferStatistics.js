import {computed, makeObservable} from 'mobx';
import {isEnglishPreset} from '../../editor/punctuation_presets';
import {getReadability, getReadingMinutes} from '../../editor/statistics';

/** The status bar's figures: `buffer.statistics`. Each is computed on demand. */
export class EditorBufferStatistics {
  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      wordCount: computed,
      readingMinutes: computed,
      readability: computed,
    });
  }

  get wordCount() {
    return this.buffer.layout.wordCount;
  }

  get readingMinutes() {
    return getReadingMinutes(this.wordCount, this.buffer.settings.wpm);
  }

  /** The Flesch reading ease, or null unless English and at least 100 words. */
  get readability() {
    const {settings, layout} = this.buffer;
    return isEnglishPreset(settings.punctuationPreset)
      ? getReadability(layout)
      : null;
  }
}
