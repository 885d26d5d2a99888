import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {SPACING} from '../../theme';
import {Banner} from '../feedback/banner';
import {useContentMargin} from '../layout/use_content_margin';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {LongSceneBanner} from '../transfer/long_scene_banner';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {useRunAction} from '../use_run_action';
import {WarningSheet} from '../warnings/warning_sheet';

/**
 * The banner above an editable scene. An emptied file offers its newest snapshot.
 * Other warnings, and the offer to divide, yield their space to the keyboard.
 */
export const SceneBanner = observer(function SceneBanner({
  scene,
  document,
  isSplit,
}) {
  const {t} = useTranslation();
  const {history} = useStore().project;
  const sheets = useSheets();
  const runAction = useRunAction();
  const isKeyboardVisible = useIsKeyboardVisible();
  const contentMargin = useContentMargin();
  const style = {
    marginHorizontal: isSplit ? SPACING.screen : contentMargin,
    marginVertical: SPACING.xs,
  };
  const {warning} = scene;

  if (warning?.code === 'emptied') {
    return (
      <Banner
        icon={TriangleAlert}
        title={t('editor.states.emptiedTitle')}
        message={t('editor.states.emptiedMessage')}
        action={{
          label: t('common.restore'),
          onPress: () =>
            runAction(() => history.restoreNewestSnapshot(scene.id)),
        }}
        style={style}
      />
    );
  }
  if (isKeyboardVisible || !document) {
    return null;
  }
  if (!warning) {
    return <LongSceneBanner document={document} style={style} />;
  }
  return (
    <Banner
      icon={TriangleAlert}
      message={t(`warnings.${warning.code}.cause`, warning.params)}
      action={{
        label: t('editor.states.details'),
        onPress: () =>
          sheets.open(WarningSheet, {
            subject: scene.title,
            warnings: [warning],
          }),
      }}
      style={style}
    />
  );
});
