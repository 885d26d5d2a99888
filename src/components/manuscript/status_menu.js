import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CHAPTER_STATUSES} from '../../domain/chapter_statuses';
import {SIZES, STATUS_COLORS} from '../../theme';
import {Chip} from '../controls/chip';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';

/** The status chip of `chapter`, which opens the system's menu of statuses. */
export const StatusMenu = observer(function StatusMenu({chapter}) {
  const {t} = useTranslation();
  const {project, services} = useStore();
  const runAction = useRunAction();
  const statusLabel = t(`chapterStatuses.${chapter.status}`);
  return (
    <services.Menu
      title={t('manuscript.status')}
      accessibilityLabel={t('manuscript.statusOf', {
        name: chapter.title,
        status: statusLabel,
      })}
      actions={CHAPTER_STATUSES.map(status => ({
        id: status,
        title: t(`chapterStatuses.${status}`),
        isSelected: status === chapter.status,
      }))}
      onSelect={status =>
        runAction(() => project.manuscript.updateChapter(chapter.id, {status}))
      }>
      <View style={styles.target}>
        <Chip
          isSmall
          tone="muted"
          label={statusLabel}
          dotColor={STATUS_COLORS[chapter.status]}
        />
      </View>
    </services.Menu>
  );
});

const styles = StyleSheet.create({
  target: {minHeight: SIZES.touchTarget, justifyContent: 'center'},
});
