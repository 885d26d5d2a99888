import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {joinDetails} from '../formatting';
import {Icon} from '../icon';
import {formatOrdinal} from '../manuscript/node_labels';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {pickScene} from './pick_scene';

/** Names the scene of one split pane, and changes or closes it. */
export const PaneBar = observer(function PaneBar({session, pane}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const sheets = useSheets();
  const {project} = useStore();
  const scene = project.manuscript.getScene(pane.documentId);
  const title = scene?.title ?? t('editor.states.goneTitle');
  const isInOtherBook = scene && scene.book.id !== project.currentBook?.id;
  const color = session.activePane === pane ? 'accent' : 'textSecondary';

  async function changeScene() {
    const sceneId = await pickScene(sheets, project, {
      title: t('editor.split.changeTitle'),
      currentSceneId: pane.documentId,
      selectedValue: pane.documentId,
    });
    if (sceneId) {
      session.replacePane(pane, sceneId);
    }
  }

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityLabel={t('editor.split.change', {title})}
        onPress={changeScene}
        style={styles.title}>
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.text}>
          {joinDetails(
            isInOtherBook && formatOrdinal('book', scene.book.number),
            title,
          )}
        </AppText>
        <Icon icon={ChevronDown} size={SIZES.iconSmall} color={color} />
      </Touchable>
      <IconButton
        icon={X}
        size={SIZES.iconMedium}
        color="textSecondary"
        label={t('editor.split.close', {title})}
        onPress={() => session.closePane(pane)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    paddingLeft: SPACING.page,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: colors.background,
  },
  title: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: {flexShrink: 1},
}));
