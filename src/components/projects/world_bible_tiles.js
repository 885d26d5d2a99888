import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getPluralName} from '../../stores/world/built_in_types';
import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {SectionLabel} from '../cells/section_label';
import {getTypeIcon} from '../codex/type_icons';
import {Touchable} from '../controls/touchable';
import {formatNumber} from '../formatting';
import {Icon} from '../icon';
import {useScreenWidth} from '../layout/use_screen_width';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';

const ICON_SIZE = 20;
const MAX_COLUMN_COUNT = {narrow: 4, wide: 6};
const MIN_WIDE_WIDTH = 600;

// Five tiles read better as three and two than as four and one.
function getColumnCount(tileCount, screenWidth) {
  const maxCount =
    MAX_COLUMN_COUNT[screenWidth >= MIN_WIDE_WIDTH ? 'wide' : 'narrow'];
  return Math.ceil(tileCount / Math.ceil(tileCount / maxCount));
}

const TypeTile = observer(function TypeTile({type, columnCount}) {
  const {entities, isLoaded} = useStore().project;
  const name = getPluralName(type);
  const entityCount = entities.values.filter(
    entity => entity.typeId === type.id,
  ).length;
  const countText = isLoaded ? formatNumber(entityCount) : '…';
  return (
    <View style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}>
      <Card>
        <Touchable
          feedback="fill"
          accessibilityLabel={`${name}: ${countText}`}
          onPress={() => navigateTo('Codex', {typeId: type.id})}
          style={styles.tile}>
          <Icon icon={getTypeIcon(type)} size={ICON_SIZE} color="accent" />
          <AppText variant="cardTitle" style={styles.count}>
            {countText}
          </AppText>
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            style={styles.name}>
            {name}
          </AppText>
        </Touchable>
      </Card>
    </View>
  );
});

/** How many entries each Codex type has. A tile opens the Codex at its type. */
export const WorldBibleTiles = observer(function WorldBibleTiles() {
  const {t} = useTranslation();
  const {world, manuscript} = useStore().project;
  const columnCount = getColumnCount(
    world.entityTypes.length,
    useScreenWidth(),
  );
  const bookCount = manuscript.books.length;
  return (
    <>
      <SectionLabel
        title={t('projectHome.worldBible')}
        detail={
          bookCount === 2
            ? t('projectHome.sharedByTwo')
            : t('projectHome.shared', {count: Math.max(bookCount, 1)})
        }
      />
      <View style={styles.grid}>
        {world.entityTypes.map(type => (
          <TypeTile key={type.id} type={type} columnCount={columnCount} />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  grid: {margin: -SPACING.xs, flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1, padding: SPACING.xs},
  tile: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xxs,
    alignItems: 'center',
  },
  count: {marginTop: SPACING.xs},
  name: {maxWidth: '100%'},
});
