import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {SIZES} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {Banner} from '../feedback/banner';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {WarningSheet} from './warning_sheet';

/** The badge of a scene that has a warning. It opens the cause and remedy. */
export const SceneWarningBadge = observer(function SceneWarningBadge({scene}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  if (!scene.warning) {
    return null;
  }
  return (
    <IconButton
      icon={TriangleAlert}
      size={SIZES.iconMedium}
      color="warning"
      label={t('warningSheet.badge', {name: scene.title})}
      onPress={() =>
        sheets.open(WarningSheet, {
          subject: scene.title,
          warnings: [scene.warning],
        })
      }
    />
  );
});

/** A banner for the open project's warnings, or those that pass `filter`. */
export const ProjectWarningBanner = observer(function ProjectWarningBanner({
  filter = () => true,
  style,
}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const sheets = useSheets();
  const warnings = project.warnings.filter(filter);
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      title={t('warningSheet.title', {count: warnings.length})}
      action={{
        label: t('warningSheet.review'),
        onPress: () =>
          sheets.open(WarningSheet, {subject: project.name, warnings}),
      }}
      style={style}
    />
  );
});
