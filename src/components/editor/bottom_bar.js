import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, SIZES} from '../../theme';

/** A bar on the keyboard. Its background spans the side insets; `children` do not. */
export function BottomBar({style, children}) {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const insetStyle = {
    marginLeft: -left,
    paddingLeft: left,
    marginRight: -right,
    paddingRight: right,
  };
  return (
    <View style={[styles.bar, insetStyle]}>
      <View style={style}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    borderTopWidth: SIZES.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
