import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../feedback/progress';
import {Sheet} from '../sheets/sheet';

/** The running phase of a TransferTask, with Cancel unless `canCancel` is false. */
export const ProgressSheet = observer(function ProgressSheet({
  title,
  subtitle,
  task,
  progress = task.progress,
  canCancel = true,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t(
    task.isCancelled ? 'transfer.stopping' : `transfer.phases.${task.phase}`,
  );
  const percentage =
    progress &&
    Math.floor((100 * progress.completedCount) / (progress.totalCount || 1));
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isDismissible={false}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={!canCancel || task.isCancelled}
          onPress={() => task.cancel()}
        />
      }>
      <View style={styles.content}>
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText aria-live="polite" variant="bodyMedium" style={styles.label}>
            {label}
          </AppText>
          {progress && (
            <AppText color="textSecondary">
              {t('transfer.percentage', {percentage})}
            </AppText>
          )}
        </View>
        <ProgressBar
          label={label}
          {...(progress ?? {completedCount: 0, totalCount: 0})}
        />
        <AppText variant="caption" color="textSecondary">
          {t('transfer.keepOpen')}
        </AppText>
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.md, gap: SPACING.md},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flex: 1},
});
