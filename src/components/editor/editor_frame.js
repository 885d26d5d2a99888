import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../layout/screen';
import {useDismissHandler} from '../use_dismiss_handler';
import {CaretStatus} from './caret_status';
import {FindBar} from './find_bar';
import {FocusEdge} from './focus_edge';
import {StatusStrip} from './status_bar';
import {BLOCK_STYLE_BY_ID} from './text_actions';
import {Toolbar} from './toolbar';
import {useEditorLayout} from './use_editor_layout';

/**
 * Everything around the pages of an EditorSession: `header`, the status bar, the
 * toolbar with `toolbarActionIds`, the find bar and focus mode. The pages,
 * `children`, keep their position in the tree in every mode, so no input remounts.
 */
export const EditorFrame = observer(function EditorFrame({
  session,
  actions,
  toolbarActionIds,
  header,
  children,
}) {
  const {isWide, isCramped} = useEditorLayout(session.isSplit);
  const {isFocusMode, isFindOpen, canEdit} = session;
  const isScreenFocused = useIsFocused();
  const exitFocusMode = () => session.setFocusMode(false);

  useDismissHandler(exitFocusMode, isFocusMode && isScreenFocused);
  useFocusEffect(
    useCallback(() => {
      session.resume();
      return () => session.leave();
    }, [session]),
  );

  function renderHeader() {
    if (isFocusMode) {
      return <FocusEdge onPress={exitFocusMode} />;
    }
    return isCramped ? null : header;
  }

  function renderBottomBars() {
    if (isFindOpen && canEdit) {
      return (
        <FindBar
          buffer={session.buffer}
          isWide={isWide}
          onClose={() => session.setFindOpen(false)}
        />
      );
    }
    if (isFocusMode) {
      return null;
    }
    const status = <CaretStatus session={session} />;
    const headerActionIds = isCramped ? ['undo', 'redo'] : [];
    return (
      <>
        {!isWide && <StatusStrip>{status}</StatusStrip>}
        <Toolbar
          session={session}
          styleActions={Object.keys(BLOCK_STYLE_BY_ID).map(id => actions[id])}
          actions={[...headerActionIds, ...toolbarActionIds].map(
            id => actions[id],
          )}
          status={isWide && status}
        />
      </>
    );
  }

  return (
    <Screen
      background="page"
      isTabBarHidden={isFocusMode}
      header={renderHeader()}>
      <View style={styles.pages}>{children}</View>
      {renderBottomBars()}
    </Screen>
  );
});

const styles = StyleSheet.create({pages: {flex: 1}});
