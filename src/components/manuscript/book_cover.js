import {View} from 'react-native';

import {createThemedStyles, RADII} from '../../theme';
import {AppText} from '../app_text';

const ASPECT_RATIO = 1.42;

/** A decorative cover in the hex colour `color`, showing a letter or number. */
export function BookCover({color, text, width}) {
  const styles = useStyles();
  const cover = {width, height: width * ASPECT_RATIO, backgroundColor: color};
  const letter = {fontSize: width * 0.42, lineHeight: width * 0.62};
  return (
    <View aria-hidden style={[styles.cover, cover]}>
      <View style={styles.spine} />
      <AppText
        variant="cardTitle"
        color="onSwatch"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, letter]}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopLeftRadius: RADII.small / 2,
    borderBottomLeftRadius: RADII.small / 2,
    borderTopRightRadius: RADII.small,
    borderBottomRightRadius: RADII.small,
    overflow: 'hidden',
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  spine: {width: '10%', height: '100%', backgroundColor: colors.shadow},
  text: {flex: 1, textAlign: 'center'},
}));
