import Puzzle from 'lucide-react-native/icons/puzzle';
import {useTranslation} from 'react-i18next';

import {getTypeIcon} from '../codex/type_icons';
import {useCreateEntity} from '../codex/use_create_entity';
import {ExtensionResultSheet} from '../extensions/extension_result_sheet';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {COMMANDS} from './command_definitions';

/**
 * Returns `listActions()`, which gives the actions that can run now as `{key,
 * title, detail, icon, shortcut, run}`. The screen's own come first.
 */
export function usePaletteActions() {
  const {t} = useTranslation();
  const {commands, extensions, project} = useStore();
  const createEntity = useCreateEntity();
  const sheets = useSheets();

  function listCommandActions() {
    const availableCommands = COMMANDS.filter(
      ({id}) => id !== 'openPalette' && commands.isAvailable(id),
    );
    const screenCommands = availableCommands.filter(({id}) =>
      commands.isScreenCommand(id),
    );
    return [...new Set([...screenCommands, ...availableCommands])].map(
      ({id, icon, shortcuts}) => ({
        key: `command:${id}`,
        title: t(`commands.titles.${id}`),
        icon,
        shortcut: shortcuts[0],
        run: () => commands.run(id),
      }),
    );
  }

  function listEntityActions() {
    const types = project?.isAvailable ? project.world.entityTypes : [];
    return types.map(type => ({
      key: `newEntity:${type.id}`,
      title: t('world.newOfType', {type: type.name.toLowerCase()}),
      icon: getTypeIcon(type),
      run: () => createEntity(type.id),
    }));
  }

  function listExtensionActions() {
    const {sceneId} = commands.getContext();
    return extensions.listCommands({sceneId}).map(({extension, command}) => ({
      key: `extension:${extension.id}/${command.id}`,
      title: command.title,
      detail: extension.name,
      icon: Puzzle,
      run: () =>
        sheets.open(ExtensionResultSheet, {extension, command, sceneId}),
    }));
  }

  return () => [
    ...listCommandActions(),
    ...listEntityActions(),
    ...listExtensionActions(),
  ];
}
