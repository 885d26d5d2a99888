import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {SwitchRow} from '../cells/switch_row';
import {Banner} from '../feedback/banner';
import {joinDetails} from '../formatting';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {ExtensionResultSheet} from './extension_result_sheet';

function RemoveRow({name, fileName}) {
  const {t} = useTranslation();
  const {extensions} = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();

  async function confirmRemoval() {
    const isConfirmed = await sheets.confirm({
      title: t('extensions.removeTitle', {name}),
      message: t('extensions.removeMessage', {fileName}),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => extensions.removeFile(fileName));
    }
  }

  return (
    <Row
      icon={Trash}
      color="danger"
      title={t('common.remove')}
      accessibilityLabel={t('extensions.removeLabel', {name})}
      onPress={confirmRemoval}
    />
  );
}

/** One item of `store.extensions`: its switch, its commands, and why it was turned off. */
export function ExtensionCard({extension, hasProject}) {
  const {t} = useTranslation();
  const {extensions} = useStore();
  const sheets = useSheets();
  const {id, name, version, description, isEnabled, isBuiltIn, failureMessage} =
    extension;

  function renderCommand(command) {
    const needsScene = command.requires === 'scene';
    if (needsScene || !hasProject) {
      const hint = t(
        needsScene ? 'extensions.needsScene' : 'extensions.needsProject',
      );
      return (
        <Row
          key={command.id}
          icon={Play}
          iconColor="textSecondary"
          title={command.title}
          titleVariant="body"
          subtitle={hint}
        />
      );
    }
    return (
      <Row
        key={command.id}
        icon={Play}
        title={command.title}
        onPress={() => sheets.open(ExtensionResultSheet, {extension, command})}
      />
    );
  }

  return (
    <Card>
      <View>
        <SwitchRow
          title={name}
          titleVariant="cardTitle"
          subtitle={joinDetails(
            isBuiltIn && t('extensions.builtIn'),
            t('extensions.version', {version}),
          )}
          value={isEnabled}
          onChange={value => extensions.setEnabled(id, value)}
        />
        {Boolean(description) && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {description}
          </AppText>
        )}
        {Boolean(failureMessage) && (
          <Banner
            icon={CircleAlert}
            title={t('extensions.turnedOff')}
            message={failureMessage}
            style={styles.note}
          />
        )}
      </View>
      {isEnabled && extension.commands.map(renderCommand)}
      {!isBuiltIn && <RemoveRow name={name} fileName={extension.fileName} />}
    </Card>
  );
}

/** A file in the extensions directory that is not a valid manifest. */
export function RefusedFileCard({fileName, message}) {
  const {t} = useTranslation();
  return (
    <Card>
      <View>
        <Row title={fileName} titleVariant="cardTitle" />
        <Banner
          icon={CircleAlert}
          title={t('extensions.notLoaded')}
          message={message}
          style={styles.note}
        />
      </View>
      <RemoveRow name={fileName} fileName={fileName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: SPACING.lg, marginBottom: SPACING.md},
});
