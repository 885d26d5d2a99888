import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';

import {createThemedStyles, SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Dot} from '../../cells/dot';
import {Touchable} from '../../controls/touchable';
import {formatNodeLabel} from '../../manuscript/node_labels';
import {navigateTo} from '../../navigation';
import {GridCell} from './grid_cell';

// Each row takes `grid`: the layout, with `columns` (those to mount), `scrollX`
// (an Animated.Value), `onToggle` and `onPressPlotline`.

/** Stays at the left edge, above the cells, by undoing the horizontal scroll. */
export function FixedColumn({grid, width = grid.sceneWidth, style, children}) {
  const styles = useStyles();
  const position = {width, transform: [{translateX: grid.scrollX}]};
  return (
    <Animated.View style={[styles.fixed, style, position]}>
      {children}
    </Animated.View>
  );
}

function SceneColumn({grid, children}) {
  const styles = useStyles();
  const isScrollable = grid.contentWidth > grid.viewportWidth;
  return (
    <FixedColumn
      grid={grid}
      style={[styles.sceneColumn, isScrollable && styles.divided]}>
      {children}
    </FixedColumn>
  );
}

/** The names of all `plotlines`, so that the row's height never changes. */
export function HeaderRow({grid, plotlines}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SceneColumn grid={grid}>
        <View style={styles.title}>
          <AppText variant="caption" color="textSecondary">
            {t('plan.grid.scene')}
          </AppText>
        </View>
      </SceneColumn>
      {plotlines.map(plotline => (
        <Touchable
          key={plotline.id}
          accessibilityLabel={t('common.moreFor', {name: plotline.name})}
          feedback="fill"
          onPress={() => grid.onPressPlotline(plotline)}
          style={[styles.plotline, {width: grid.columnWidth}]}>
          <Dot color={plotline.color} />
          <AppText variant="smallMedium" numberOfLines={2} style={styles.name}>
            {plotline.name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** The band that names a chapter. */
export function ChapterRow({grid, chapter}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.band]}>
      <FixedColumn grid={grid} width={grid.viewportWidth}>
        <AppText
          role="heading"
          variant="sectionLabel"
          color="textSecondary"
          numberOfLines={1}
          style={styles.chapterTitle}>
          {formatNodeLabel(chapter)}
        </AppText>
      </FixedColumn>
    </View>
  );
}

/** A scene's title, which opens it, and its cells. */
export const SceneRow = observer(function SceneRow({grid, scene}) {
  const styles = useStyles();
  const {id, title, plotlineIds} = scene;
  return (
    <View style={styles.row}>
      <SceneColumn grid={grid}>
        <Touchable
          accessibilityLabel={title}
          feedback="fill"
          onPress={() => navigateTo('Editor', {sceneId: id})}
          style={styles.title}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
        </Touchable>
      </SceneColumn>
      {grid.columns.map(({plotline, left}) => (
        <GridCell
          key={plotline.id}
          sceneId={id}
          sceneTitle={title}
          plotline={plotline}
          left={left}
          width={grid.columnWidth}
          isChecked={plotlineIds.includes(plotline.id)}
          onToggle={grid.onToggle}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
  band: {backgroundColor: colors.background},
  fixed: {zIndex: 1},
  sceneColumn: {backgroundColor: colors.surface},
  divided: {borderRightWidth: SIZES.border, borderColor: colors.border},
  title: {
    flexGrow: 1,
    minHeight: SIZES.row,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chapterTitle: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  plotline: {
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    gap: SPACING.xs,
    alignItems: 'center',
  },
  name: {maxWidth: '100%', textAlign: 'center'},
}));
