import CircleOff from 'lucide-react-native/icons/circle-off';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../feedback/empty_state';
import {Header} from '../../layout/header';
import {ProjectGate} from '../../layout/project_gate';
import {Screen} from '../../layout/screen';
import {navigateTo} from '../../navigation';
import {useStore} from '../../store_context';

/** Renders `renderScreen(entity)` while the entity `entityId` exists, else says that it is gone. */
export const EntityGate = observer(function EntityGate({
  entityId,
  renderScreen,
}) {
  const {t} = useTranslation();
  const entity = useStore().project?.world.getEntity(entityId);
  return (
    <ProjectGate title={t('world.codex.title')} needsRecords>
      {entity ? (
        renderScreen(entity)
      ) : (
        <Screen header={<Header />}>
          <EmptyState
            icon={CircleOff}
            title={t('world.entity.missingTitle')}
            message={t('world.entity.missingMessage')}
            action={{
              label: t('world.entity.showDeleted'),
              onPress: () => navigateTo('RecentlyDeleted'),
            }}
          />
        </Screen>
      )}
    </ProjectGate>
  );
});
