import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';

import {CHAPTER_STATUSES} from '../../domain/chapter_statuses';
import {i18n} from '../../locales';
import {SIZES, STATUS_COLORS} from '../../theme';
import {Chip} from '../controls/chip';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';

/** The status chip of `chapter`, which opens the system's menu of statuses. */
export const StatusMenu = observer(function StatusMenu({chapter}) {
  const {project, services} = useStore();
  const runAction = useRunAction();
  const statusLabel = i18n.t(`chapterStatuses.${chapter.status}`);
  return (
    <services.Menu
      title={i18n.t('manuscript.status')}
      accessibilityLabel={i18n.t('manuscript.statusOf', {
        name: chapter.title,
        status: statusLabel,
      })}
      actions={CHAPTER_STATUSES.map(status => ({
        id: status,
        title: i18n.t(`chapterStatuses.${status}`),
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
