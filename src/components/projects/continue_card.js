import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Touchable} from '../controls/touchable';
import {joinDetails} from '../formatting';
import {Icon} from '../icon';
import {formatOrdinal} from '../manuscript/node_labels';

/** Shows `library.lastEdit`: where the writer stopped, and the words before the caret. */
export function ContinueCard({lastEdit, onPress}) {
  const {t} = useTranslation();
  const {sceneTitle, excerpt, projectName, bookTitle, chapterNumber} = lastEdit;
  return (
    <Card style={styles.card}>
      <Touchable
        feedback="fill"
        accessibilityLabel={`${t('projects.continue')}: ${sceneTitle}`}
        onPress={onPress}
        style={styles.content}>
        <View style={styles.heading}>
          <Icon icon={PencilLine} size={SIZES.iconSmall} color="accent" />
          <AppText variant="sectionLabel" color="accent">
            {t('projects.continue')}
          </AppText>
        </View>
        <AppText variant="cardTitle" numberOfLines={2}>
          {sceneTitle}
        </AppText>
        {Boolean(excerpt) && (
          <AppText variant="excerpt" color="textSecondary" numberOfLines={4}>
            {excerpt}
          </AppText>
        )}
        <AppText
          variant="small"
          color="textSecondary"
          numberOfLines={1}
          style={styles.location}>
          {joinDetails(
            projectName,
            bookTitle,
            chapterNumber && formatOrdinal('chapter', chapterNumber),
          )}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.sm, marginBottom: SPACING.xs},
  content: {padding: 14, gap: SPACING.xxs},
  heading: {
    marginBottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  location: {marginTop: 6},
});
