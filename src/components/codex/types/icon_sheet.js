import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../theme';
import {IconButton} from '../../controls/icon_button';
import {Sheet} from '../../sheets/sheet';
import {TYPE_ICONS} from '../type_icons';

const COLUMN_COUNT = 6;

/** Picks the icon of `type`, and closes with its name. */
export function IconSheet({type, close}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('world.types.icon')} subtitle={type.name}>
      <View style={styles.grid}>
        {[...TYPE_ICONS].map(([name, icon]) => (
          <View key={name} style={styles.cell}>
            <IconButton
              icon={icon}
              label={t(`world.icons.${name}`)}
              isActive={name === type.icon}
              onPress={() => close(name)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm},
  cell: {
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    alignItems: 'center',
  },
});
