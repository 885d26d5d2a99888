import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {AppText} from '../app_text';

/** One paragraph of `diffBodies`, in the `manuscriptStyles` of the page. */
export function DiffParagraph({paragraph, manuscriptStyles}) {
  const {t} = useTranslation();
  const {getRunStyle, paragraphGap} = manuscriptStyles;
  const {style, previousStyle, runs} = paragraph;
  // A screen reader reads nested Text as one string, without its colours.
  const changeSummary = runs
    .filter(run => run.change)
    .map(run => t(`compare.spoken.${run.change}`, {text: run.text}))
    .join(' ');
  return (
    <View style={{paddingBottom: paragraphGap}}>
      {previousStyle && (
        <AppText variant="smallMedium" color="warning">
          {t('compare.styleChanged', {
            previous: t(`compare.styles.${previousStyle}`),
            current: t(`compare.styles.${style}`),
          })}
        </AppText>
      )}
      <Text
        selectable
        accessibilityHint={changeSummary}
        style={getRunStyle(style, [])}>
        {runs.map((run, index) => (
          <Text
            key={index}
            testID={run.change ? `diff-${run.change}` : undefined}
            style={getRunStyle(style, run.styles)}>
            {run.text}
          </Text>
        ))}
      </Text>
    </View>
  );
}
