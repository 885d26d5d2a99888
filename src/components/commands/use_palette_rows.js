import FileText from 'lucide-react-native/icons/file-text';
import BookSearch from 'lucide-react-native/icons/book-search';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PaletteIndex} from '../../stores/commands/PaletteIndex';
import {openEntity} from '../codex/entity_row';
import {getTypeIcon} from '../codex/type_icons';
import {formatSceneLocation} from '../manuscript/node_labels';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {usePaletteActions} from './use_palette_actions';

function describeItem(item, store) {
  const {scene, entity} = item;
  if (scene) {
    return {
      ...item,
      icon: FileText,
      detail: formatSceneLocation(scene),
      run: ({shouldFocus}) =>
        navigateTo('Editor', {sceneId: scene.id, shouldFocus}),
    };
  }
  if (entity) {
    const {sceneId} = store.commands.getContext();
    const type = store.project.world.getType(entity);
    return {
      ...item,
      icon: getTypeIcon(type),
      detail: type.name,
      run: () => openEntity(entity.id, sceneId),
    };
  }
  return item;
}

/**
 * Returns the palette's rows for `query`, each an action of usePaletteActions.
 * The first row of a section has a `sectionTitle`. Call it from an observer.
 */
export function usePaletteRows(query) {
  const {t} = useTranslation();
  const store = useStore();
  const {commands, project} = store;
  const [actions] = useState(usePaletteActions());
  // Entities arrive after the tree.
  const loadedProject = project?.isLoaded ? project : null;
  const index = useMemo(
    () => new PaletteIndex(loadedProject ?? project, actions),
    [actions, loadedProject, project],
  );

  return useMemo(() => {
    const sections =
      query === ''
        ? index.listSuggestions(
            commands.recentKeys,
            commands.getContext().sceneId,
          )
        : index.search(query);
    const rows = sections.flatMap(({id, items}) =>
      items.map((item, itemIndex) => ({
        ...describeItem(item, store),
        sectionTitle: itemIndex === 0 ? t(`palette.sections.${id}`) : null,
      })),
    );
    if (query !== '' && commands.isAvailable('searchAllBooks')) {
      rows.push({
        key: 'searchText',
        isFallback: true,
        title: t('palette.searchFor', {query}),
        icon: BookSearch,
        sectionTitle:
          sections.at(-1)?.id === 'actions' ? null : t('palette.sections.text'),
        run: () => navigateTo('Search', {query}),
      });
    }
    return rows;
  }, [commands, index, query, store, t]);
}
