import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {
  CardSegment,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScreenList,
  SectionLabel,
  useStore,
} from '../../components';
import {DeletedRow} from '../../components/projects/deleted_row';

function buildSectionRows({title, items, onRestore, onPurge}) {
  return items.map((item, index) => ({
    item,
    onRestore,
    onPurge,
    sectionTitle: index === 0 ? title : null,
    isLast: index === items.length - 1,
  }));
}

function renderRow({item: {sectionTitle, isLast, ...rowProps}}) {
  return (
    <>
      {sectionTitle && <SectionLabel title={sectionTitle} />}
      <CardSegment isFirst={Boolean(sectionTitle)} isLast={isLast}>
        <DeletedRow {...rowProps} />
      </CardSegment>
    </>
  );
}

const getRowKey = ({item}) => `${item.kind}/${item.id}`;

/** What was deleted from the open project, and deleted projects. */
export const RecentlyDeleted = observer(function RecentlyDeleted() {
  const {t} = useTranslation();
  const {project, library} = useStore();
  const rows = [
    ...buildSectionRows({
      title: t('recentlyDeleted.fromProject', {name: project?.name}),
      items: project?.trash.items ?? [],
      onRestore: id => project.trash.restoreItem(id),
      onPurge: id => project.trash.purgeItem(id),
    }),
    ...buildSectionRows({
      title: t('tabs.ProjectsTab'),
      items: library.deletedProjects.map(({id, name, expiresAt}) => ({
        id,
        kind: 'project',
        title: name,
        expiresAt,
      })),
      onRestore: id => library.restoreProject(id),
      onPurge: id => library.purgeProject(id),
    }),
  ];

  function renderContent() {
    if (rows.length > 0) {
      return (
        <ScreenList
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
        />
      );
    }
    if (project?.isAvailable && !project.isLoaded) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon={Trash}
        title={t('recentlyDeleted.emptyTitle')}
        message={t('recentlyDeleted.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('recentlyDeleted.title')}
          subtitle={t('recentlyDeleted.subtitle')}
        />
      }>
      {renderContent()}
    </Screen>
  );
});
