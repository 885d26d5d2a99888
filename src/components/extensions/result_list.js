import FileText from 'lucide-react-native/icons/file-text';

import {Row} from '../cells/row';
import {getTypeIcon} from '../codex/type_icons';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {SheetRows} from '../sheets/sheet_rows';

function findTarget(project, {sceneId, entityId}) {
  if (project.manuscript.getScene(sceneId)) {
    return {icon: FileText, routeName: 'Editor', params: {sceneId}};
  }
  const entity = project.world.getEntity(entityId);
  if (entity) {
    return {
      icon: getTypeIcon(project.world.getType(entity)),
      routeName: 'Entity',
      params: {entityId},
    };
  }
  return null;
}

/** A list result. A row that names a scene or entity calls `onOpen` and opens it. */
export function ResultList({rows, onOpen}) {
  const {project} = useStore();

  function renderRow(row) {
    const target = findTarget(project, row);
    function openTarget() {
      onOpen();
      navigateTo(target.routeName, target.params);
    }
    return (
      <Row
        title={row.title}
        subtitle={row.detail}
        icon={target?.icon}
        iconColor="textSecondary"
        hasChevron={target !== null}
        onPress={target && openTarget}
      />
    );
  }

  return <SheetRows rows={rows} renderRow={renderRow} />;
}
