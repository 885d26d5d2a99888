import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {Chip, ChipGroup} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {formatProjectSize, formatRelativeTime} from '../formatting';
import {BookCover} from '../manuscript/book_cover';
import {useProjectMenu} from './use_project_menu';

/** One entry of `library.projects`. */
export function ProjectCard({summary, onPress}) {
  const {t} = useTranslation();
  const showProjectMenu = useProjectMenu();
  const {name, color, editedAt, errorCode} = summary;
  const initial = name
    .replace(/^(the|an?) +/i, '')
    .match(/[\p{L}\p{N}]/u)?.[0]
    .toUpperCase();
  return (
    <Card style={styles.card}>
      <Row
        title={name}
        titleVariant="cardTitle"
        subtitle={errorCode ? null : formatProjectSize(summary)}
        leading={<BookCover color={color} text={initial} width={48} />}
        accessory={
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={t('common.moreFor', {name})}
            onPress={() => showProjectMenu(summary)}
          />
        }
        feedback="opacity"
        onPress={onPress}
        onLongPress={() => showProjectMenu(summary)}
        style={styles.row}>
        {errorCode ? (
          <ChipGroup style={styles.badge}>
            <Chip
              isSmall
              tone="warning"
              icon={TriangleAlert}
              label={t('gate.unavailable.title')}
            />
          </ChipGroup>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {t('projects.edited', {time: formatRelativeTime(editedAt)})}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md},
  row: {paddingVertical: 14, paddingLeft: 14, gap: 14},
  badge: {marginTop: SPACING.xs},
});
