import {StyleSheet, View} from 'react-native';

import {SIZES} from '../../theme';
import {Row} from '../cells/row';
import {useIsShortWindow} from '../layout/use_is_short_window';
import {useScreenWidth} from '../layout/use_screen_width';
import {useRunAction} from '../use_run_action';
import {Sheet} from './sheet';

// The most rows that a sheet shows on a phone in landscape.
const MAX_SHORT_WINDOW_ROW_COUNT = 5;

/**
 * The sheet of `sheets.showMenu`. In a short window, a long menu has two
 * columns of single-line rows.
 */
export function MenuSheet({title, subtitle, actions, close}) {
  const runAction = useRunAction();
  const isShortWindow = useIsShortWindow();
  const isFullWidth = useScreenWidth() >= SIZES.sheet;
  const shownActions = actions.filter(Boolean);
  const hasColumns =
    isShortWindow &&
    isFullWidth &&
    shownActions.length > MAX_SHORT_WINDOW_ROW_COUNT;
  const rows = shownActions.map((action, index) => (
    <Row
      key={index}
      title={action.label}
      titleVariant="input"
      {...(hasColumns ? {value: action.detail} : {subtitle: action.detail})}
      accessibilityLabel={action.label}
      icon={action.icon}
      color={action.isDestructive ? 'danger' : 'text'}
      iconColor={action.isDestructive ? 'danger' : 'textSecondary'}
      isDisabled={action.isDisabled}
      onPress={() => {
        close();
        runAction(action.onPress);
      }}
    />
  ));
  const columnLength = Math.ceil(rows.length / 2);
  return (
    <Sheet title={title} subtitle={subtitle} isFlush>
      {hasColumns ? (
        <View style={styles.columns}>
          <View style={styles.column}>{rows.slice(0, columnLength)}</View>
          <View style={styles.column}>{rows.slice(columnLength)}</View>
        </View>
      ) : (
        rows
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});
