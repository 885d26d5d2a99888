import {observer} from 'mobx-react';
import {View} from 'react-native';

import {createThemedStyles, SIZES} from '../../theme';
import {PaneBar} from './pane_bar';
import {ScenePage} from './scene_page';
import {useEditorLayout} from './use_editor_layout';

/**
 * The one or two pages of `session`. Rotating changes only styles, so each
 * input keeps its caret, scroll position and composition.
 */
export const ScenePanes = observer(function ScenePanes({session}) {
  const styles = useStyles();
  const {isWide, isActivePaneEnlarged} = useEditorLayout(session.isSplit);
  const hasBars = session.isSplit && !session.isFocusMode;
  return (
    <View style={[styles.panes, isWide && styles.sideBySide]}>
      {session.panes.map((pane, index) => (
        <View
          key={pane.id}
          style={[
            styles.pane,
            (hasBars || (index > 0 && !isWide)) && styles.topRule,
            index > 0 && isWide && styles.leftRule,
            isActivePaneEnlarged &&
              pane === session.activePane &&
              styles.enlarged,
          ]}>
          {hasBars && <PaneBar session={session} pane={pane} />}
          <ScenePage session={session} pane={pane} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  panes: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  pane: {flex: 1, borderColor: colors.border, overflow: 'hidden'},
  enlarged: {flex: 2},
  topRule: {borderTopWidth: SIZES.border},
  leftRule: {borderLeftWidth: SIZES.border},
}));
