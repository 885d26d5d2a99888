import ListFilter from 'lucide-react-native/icons/list-filter';
import Share from 'lucide-react-native/icons/share';
import TextSearch from 'lucide-react-native/icons/text-search';
import Trash from 'lucide-react-native/icons/trash';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {SectionLabel} from '../cells/section_label';
import {formatNumber} from '../formatting';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {formatLastExported} from '../transfer/last_exported';
import {useExportFlow} from '../transfer/use_export_flow';

/** Project Home's links to the screens that span all books. */
export const QuickLinks = observer(function QuickLinks() {
  const {t} = useTranslation();
  const {project} = useStore();
  const {openExport} = useExportFlow();
  const deletedCount = project.trash.items.length;
  return (
    <>
      <SectionLabel title={t('projectHome.quickLinks')} />
      <Card>
        <Row
          icon={ListFilter}
          title={t('projectHome.smartLists')}
          hasChevron
          onPress={() => navigateTo('SmartLists')}
        />
        <Row
          icon={Waypoints}
          title={t('projectHome.relationshipMap')}
          hasChevron
          onPress={() => navigateTo('RelationshipMap')}
        />
        <Row
          icon={TextSearch}
          title={t('projectHome.search')}
          hasChevron
          onPress={() => navigateTo('Search')}
        />
        <Row
          icon={Share}
          title={t('export.title')}
          titleVariant="body"
          subtitle={formatLastExported(project)}
          hasChevron
          onPress={() => openExport({format: 'zip'})}
        />
        <Row
          icon={Trash}
          title={t('recentlyDeleted.title')}
          value={deletedCount > 0 ? formatNumber(deletedCount) : undefined}
          hasChevron
          onPress={() => navigateTo('RecentlyDeleted')}
        />
      </Card>
    </>
  );
});
