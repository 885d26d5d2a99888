import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import licenses from '../../../assets/licenses/index.json';
import {
  CardSegment,
  Header,
  joinDetails,
  Row,
  Screen,
  ScreenList,
  SectionLabel,
  useSheets,
} from '../../components';
import {MessageSheet} from '../../components/settings/message_sheet';

const ROWS = ['fonts', 'libraries'].flatMap(section =>
  licenses[section].map((entry, index, entries) => ({
    ...entry,
    section,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  })),
);

// Licence files are wrapped for a terminal.
function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

/** Lists the fonts and libraries in the app, each with its licence text. */
export function Licenses() {
  const {t} = useTranslation();
  const sheets = useSheets();

  function renderItem({item}) {
    const subtitle = joinDetails(item.version, item.license);
    const showText = () =>
      sheets.open(MessageSheet, {
        title: item.name,
        subtitle,
        paragraphs: splitParagraphs(item.text ?? t('licenses.noText', item)),
      });
    return (
      <View>
        {item.isFirst && <SectionLabel title={t(`licenses.${item.section}`)} />}
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <Row
            title={item.name}
            subtitle={subtitle}
            hasChevron
            onPress={showText}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen header={<Header title={t('licenses.title')} />}>
      <ScreenList data={ROWS} renderItem={renderItem} />
    </Screen>
  );
}
