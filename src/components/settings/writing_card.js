import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {getPunctuationPreset} from '../../editor/punctuation_presets';
import {WPM_RANGE} from '../../stores/SettingsStore';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {SwitchRow} from '../cells/switch_row';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {MessageSheet} from './message_sheet';
import {PunctuationSheet} from './punctuation_sheet';
import {TextSizeSheet} from './text_size_sheet';

function isValidWpm(text) {
  const wpm = Number(text);
  return Number.isInteger(wpm) && wpm >= WPM_RANGE.min && wpm <= WPM_RANGE.max;
}

/** The settings of the page and the keyboard. */
export const WritingCard = observer(function WritingCardView() {
  const {t} = useTranslation();
  const {settings, services} = useStore();
  const sheets = useSheets();
  const preset = getPunctuationPreset(settings.punctuationPreset);
  const [openingQuote, closingQuote] = preset.primaryQuotes;

  async function pickPunctuation() {
    const code = await sheets.open(PunctuationSheet, {
      selectedCode: settings.punctuationPreset,
    });
    if (code) {
      settings.update({punctuationPreset: code});
    }
  }

  function showSpellingNote() {
    sheets.open(MessageSheet, {
      title: t('settings.spelling.title'),
      paragraphs: [
        t('settings.spelling.language'),
        t('settings.spelling.note'),
      ],
      action: {
        label: t('settings.spelling.openSettings'),
        onPress: () => services.systemActions.openSettings(),
      },
    });
  }

  function promptForWpm() {
    sheets.prompt({
      title: t('settings.readingSpeed.title'),
      message: t('settings.readingSpeed.message'),
      label: t('settings.readingSpeed.label'),
      initialValue: String(settings.wpm),
      inputProps: {inputMode: 'numeric'},
      validate: text =>
        isValidWpm(text) ? null : t('settings.readingSpeed.invalid', WPM_RANGE),
      onSubmit: text => settings.update({wpm: Number(text)}),
    });
  }

  return (
    <Card>
      <Row
        title={t('settings.punctuation.title')}
        value={preset.name}
        trailing={
          <AppText aria-hidden variant="excerpt" color="textSecondary">
            {t('settings.punctuation.sample', {openingQuote, closingQuote})}
          </AppText>
        }
        hasChevron
        onPress={pickPunctuation}
      />
      <Row
        title={t('settings.spelling.title')}
        value={t('settings.spelling.value')}
        hasChevron
        onPress={showSpellingNote}
      />
      <SwitchRow
        title={t('settings.grammar.title')}
        titleVariant="body"
        subtitle={t('settings.grammar.subtitle')}
        value={settings.isGrammarCheckEnabled}
        onChange={isGrammarCheckEnabled =>
          settings.update({isGrammarCheckEnabled})
        }
      />
      <Row
        title={t('settings.textSize.title')}
        value={t('settings.textSize.value', {size: settings.pageFontSize})}
        hasChevron
        onPress={() => sheets.open(TextSizeSheet)}
      />
      <Row
        title={t('settings.readingSpeed.title')}
        value={t('settings.readingSpeed.value', {wpm: settings.wpm})}
        hasChevron
        onPress={promptForWpm}
      />
      <Row
        title={t('shortcuts.title')}
        hasChevron
        onPress={() => navigateTo('Shortcuts')}
      />
    </Card>
  );
});
