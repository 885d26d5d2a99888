import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Card,
  Header,
  Row,
  Screen,
  ScreenScrollView,
  SectionLabel,
  useServices,
} from '../../components';
import {COMMAND_GROUPS} from '../../components/commands/command_definitions';
import {formatShortcut} from '../../components/commands/format_shortcut';
import {KeyCap} from '../../components/commands/key_cap';
import {SPACING} from '../../theme';

const PLAIN_KEY_IDS = ['move', 'confirm', 'dismiss'];

const SHORTCUT_GROUPS = Object.entries(COMMAND_GROUPS)
  .map(([id, commands]) => ({
    id,
    commands: commands.filter(({shortcuts}) => shortcuts.length > 0),
  }))
  .filter(({commands}) => commands.length > 0);

/** Lists every shortcut of the command registry. */
export function Shortcuts() {
  const {t} = useTranslation();
  const {keyCommands} = useServices();

  function renderCommand({id, icon, shortcuts}) {
    const labels = shortcuts.map(shortcut =>
      formatShortcut(shortcut, keyCommands),
    );
    return (
      <Row
        key={id}
        icon={icon}
        iconColor="textSecondary"
        title={t(`commands.titles.${id}`)}
        trailing={labels.map(label => (
          <KeyCap key={label} label={label} />
        ))}
      />
    );
  }

  return (
    <Screen header={<Header title={t('shortcuts.title')} />}>
      <ScreenScrollView tabIndex={0}>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('shortcuts.note')}
        </AppText>
        {SHORTCUT_GROUPS.map(({id, commands}) => (
          <Fragment key={id}>
            <SectionLabel title={t(`shortcuts.groups.${id}`)} />
            <Card>{commands.map(renderCommand)}</Card>
          </Fragment>
        ))}
        <SectionLabel title={t('shortcuts.groups.plainKeys')} />
        <Card>
          {PLAIN_KEY_IDS.map(id => (
            <Row
              key={id}
              title={t(`shortcuts.plainKeys.${id}`)}
              trailing={<KeyCap label={t(`shortcuts.keys.${id}`)} />}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({note: {paddingHorizontal: SPACING.xs}});
