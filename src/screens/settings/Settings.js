import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import packageInfo from '../../../package.json';
import {
  AppText,
  Card,
  Header,
  LargeTitle,
  navigateTo,
  Row,
  Screen,
  ScreenScrollView,
  SectionLabel,
  useStore,
} from '../../components';
import {PaletteButton} from '../../components/commands/palette_button';
import {AccentPicker} from '../../components/settings/accent_picker';
import {FilesCard} from '../../components/settings/files_card';
import {ThemePicker} from '../../components/settings/theme_picker';
import {WritingCard} from '../../components/settings/writing_card';
import {SPACING} from '../../theme';

/** The Settings tab. Every change applies at once. */
export const Settings = observer(function SettingsView() {
  const {t} = useTranslation();
  const {settings} = useStore();
  return (
    <Screen
      header={
        <Header>
          <PaletteButton />
        </Header>
      }>
      <ScreenScrollView>
        <LargeTitle title={t('settings.title')} />
        <SectionLabel title={t('settings.sections.appearance')} />
        <Card isPadded>
          <ThemePicker
            value={settings.theme}
            onChange={theme => settings.update({theme})}
          />
          <AccentPicker
            value={settings.accent}
            onChange={accent => settings.update({accent})}
          />
        </Card>
        <SectionLabel title={t('settings.sections.writing')} />
        <WritingCard />
        <SectionLabel title={t('settings.sections.project')} />
        <FilesCard />
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('settings.files.uninstall')}
        </AppText>
        <SectionLabel title={t('settings.sections.about')} />
        <Card>
          <Row title={t('settings.version')} value={packageInfo.version} />
          <Row
            title={t('licenses.title')}
            hasChevron
            onPress={() => navigateTo('Licenses')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  note: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm},
});
