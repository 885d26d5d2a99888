import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {createThemedStyles, RADII, SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';

/** A bar filled to `completedCount` of `totalCount`, named by `label`. */
export function ProgressBar({completedCount, totalCount, label}) {
  const styles = useStyles();
  const percentage = totalCount > 0 ? (100 * completedCount) / totalCount : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percentage}%`}]} />
    </View>
  );
}

/**
 * Fills its parent with a spinner, or with a bar when `progress`
 * (`{completedCount, totalCount}`) is known.
 */
export function LoadingState({label, progress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const name = label ?? t('common.loading');
  return (
    <View style={styles.container}>
      {progress ? (
        <ProgressBar label={name} {...progress} />
      ) : (
        <ActivityIndicator aria-label={name} color={colors.accent} />
      )}
      {Boolean(label) && (
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    padding: SPACING.xxl,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  label: {textAlign: 'center'},
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: {height: '100%', backgroundColor: colors.accent},
}));
