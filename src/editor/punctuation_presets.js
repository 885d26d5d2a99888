/** U+00A0. The manuscript font lacks the narrow no-break space U+202F. */
export const NO_BREAK_SPACE = '\u00a0';

const ENGLISH_ELISIONS = /^(?:em|n|cause|bout|til|[Tt]is|[Tt]was|[Tt]were)$/;

/**
 * The ten presets. `primaryQuotes` and `singleKeyQuotes` hold the opening and
 * closing character for the `"` and `'` keys. `nestedQuotes` replaces the
 * primary pair inside an open quote. `elisions` matches the words that begin
 * with an apostrophe. `name` and `sample` are in the preset's own language.
 */
export const PUNCTUATION_PRESETS = [
  {
    code: 'en-US',
    name: 'English (US)',
    sample: '“Wait—she said ‘now.’”',
    primaryQuotes: '“”',
    singleKeyQuotes: '‘’',
    dash: '—',
    dialogueDash: '— ',
    elisions: ENGLISH_ELISIONS,
  },
  {
    code: 'en-GB',
    name: 'English (UK)',
    sample: '‘Wait – she said “now”.’',
    primaryQuotes: '‘’',
    nestedQuotes: '“”',
    singleKeyQuotes: '‘’',
    dash: '–',
    dialogueDash: '– ',
    elisions: ENGLISH_ELISIONS,
  },
  {
    code: 'de',
    name: 'Deutsch',
    sample: '„Warte – sie sagte ‚jetzt‘.“',
    primaryQuotes: '„“',
    singleKeyQuotes: '‚‘',
    dash: '–',
    dialogueDash: '– ',
    elisions: /^(?:s|n|ne|nen|nem|ner)$/,
  },
  {
    code: 'fr',
    name: 'Français',
    sample: '«\u00a0Attends — elle a dit “non”\u00a0!\u00a0»',
    primaryQuotes: '«»',
    singleKeyQuotes: '“”',
    dash: '—',
    dialogueDash: `—${NO_BREAK_SPACE}`,
    hasFrenchSpacing: true,
  },
  {
    code: 'es',
    name: 'Español',
    sample: '—Espera. Dijo «ahora “no”».',
    primaryQuotes: '«»',
    singleKeyQuotes: '“”',
    dash: '—',
    dialogueDash: '—',
  },
  {
    code: 'it',
    name: 'Italiano',
    sample: '«Aspetta – ha detto “ora”.»',
    primaryQuotes: '«»',
    singleKeyQuotes: '“”',
    dash: '–',
    dialogueDash: '– ',
  },
  {
    code: 'nl',
    name: 'Nederlands',
    sample: '‘Wacht – ze zei “nu”.’',
    primaryQuotes: '‘’',
    nestedQuotes: '“”',
    singleKeyQuotes: '‘’',
    dash: '–',
    dialogueDash: '– ',
    elisions: /^(?:s|t|n|k|m|r)$/,
  },
  {
    code: 'pl',
    name: 'Polski',
    sample: '„Czekaj – mówiła «teraz»”.',
    primaryQuotes: '„”',
    singleKeyQuotes: '«»',
    dash: '–',
    dialogueDash: '– ',
  },
  {
    code: 'sv',
    name: 'Svenska',
    sample: '”Vänta – hon sa ’nu’.”',
    primaryQuotes: '””',
    singleKeyQuotes: '’’',
    dash: '–',
    dialogueDash: '– ',
  },
  {
    code: 'pt',
    name: 'Português (Brasil)',
    sample: '“Espere — ela disse ‘agora’.”',
    primaryQuotes: '“”',
    singleKeyQuotes: '‘’',
    dash: '—',
    dialogueDash: '— ',
  },
];

/** Returns the preset with `code`, or undefined. */
export function getPunctuationPreset(code) {
  return PUNCTUATION_PRESETS.find(preset => preset.code === code);
}

/** Returns true if the preset `code` stands for English text. */
export function isEnglishPreset(code) {
  return code === 'en-US' || code === 'en-GB';
}
