import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {extractPlainText} from '../../../editor/plain_text';
import {SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Card} from '../../cells/card';
import {SectionLabel} from '../../cells/section_label';
import {Touchable} from '../../controls/touchable';
import {navigateTo} from '../../navigation';

const PREVIEW_LENGTH = 1000;

/** The first lines of the notes of `entity`, which open in the editor. */
export function NotesSection({entity}) {
  const {t} = useTranslation();
  const preview = extractPlainText(entity.notes.slice(0, PREVIEW_LENGTH))
    .replace(/\n+/g, '\n')
    .trim();
  return (
    <View>
      <SectionLabel title={t('world.notes.title')} />
      <Card>
        <Touchable
          feedback="fill"
          style={styles.preview}
          onPress={() => navigateTo('EntityNotes', {entityId: entity.id})}>
          {preview ? (
            <AppText variant="excerpt" numberOfLines={6}>
              {preview}
            </AppText>
          ) : (
            <AppText color="textSecondary">{t('world.notes.empty')}</AppText>
          )}
          <AppText variant="bodyMedium" color="accent">
            {t(preview ? 'world.notes.open' : 'world.notes.add')}
          </AppText>
        </Touchable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {padding: SPACING.lg, gap: SPACING.sm},
});
