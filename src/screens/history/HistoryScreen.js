import Bookmark from 'lucide-react-native/icons/bookmark';
import FileDiff from 'lucide-react-native/icons/file-diff';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {observer} from 'mobx-react';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  CardSegment,
  EmptyState,
  formatDay,
  Header,
  LoadingState,
  navigateTo,
  ProjectGate,
  Screen,
  ScreenList,
  SectionLabel,
  useSheets,
  useStore,
} from '../../components';
import {LoadFailure} from '../../components/feedback/load_failure';
import {CurrentTextCard} from '../../components/history/current_text_card';
import {SnapshotRow} from '../../components/history/snapshot_row';
import {
  formatSnapshotTime,
  useSnapshotActions,
} from '../../components/history/use_snapshot_actions';
import {useAsyncValue} from '../../components/use_async_value';
import {SPACING} from '../../theme';

/** Returns a heading row for each day, followed by its snapshots. */
function createRows(snapshots) {
  const days = snapshots.map(snapshot => formatDay(snapshot.createdAt));
  return snapshots.flatMap((snapshot, index) => {
    const row = {
      key: snapshot.id,
      snapshot,
      wordCountChange:
        snapshot.wordCount - (snapshots[index + 1]?.wordCount ?? 0),
      isFirst: days[index] !== days[index - 1],
      isLast: days[index] !== days[index + 1],
    };
    return row.isFirst ? [{key: days[index], day: days[index]}, row] : [row];
  });
}

const SnapshotList = observer(function SnapshotList({sceneId}) {
  const {t} = useTranslation();
  const {history, manuscript, trash} = useStore().project;
  const sheets = useSheets();
  const {relabel, restore} = useSnapshotActions(sceneId);
  const scene = manuscript.getScene(sceneId);
  const title = (scene ?? trash.items.find(item => item.id === sceneId))?.title;
  const {
    value: snapshots,
    error,
    retry,
  } = useAsyncValue(
    useCallback(() => history.listSnapshots(sceneId), [history, sceneId]),
    history.revision,
  );
  const rows = useMemo(() => createRows(snapshots ?? []), [snapshots]);

  function compare(snapshot) {
    navigateTo('Compare', {sceneId, snapshotId: snapshot.id});
  }

  function showMenu(snapshot) {
    sheets.showMenu({
      title: formatSnapshotTime(snapshot),
      subtitle: snapshot.label,
      actions: [
        {
          label: t('history.compare'),
          icon: FileDiff,
          onPress: () => compare(snapshot),
        },
        {
          label: t(snapshot.label ? 'history.editLabel' : 'history.addLabel'),
          icon: Bookmark,
          onPress: () => relabel(snapshot),
        },
        {
          label: t('compare.restore'),
          icon: RotateCcw,
          onPress: () => restore(snapshot),
        },
      ],
    });
  }

  function renderRow({
    item: {day, snapshot, wordCountChange, isFirst, isLast},
  }) {
    return day ? (
      <SectionLabel title={day} />
    ) : (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <SnapshotRow
          snapshot={snapshot}
          wordCountChange={wordCountChange}
          onPress={() => compare(snapshot)}
          onLongPress={() => showMenu(snapshot)}
        />
      </CardSegment>
    );
  }

  const emptyState = (
    <View style={styles.empty}>
      <EmptyState
        isInline
        icon={Bookmark}
        title={t('history.empty.title')}
        message={t(
          scene ? 'history.empty.message' : 'history.empty.missingMessage',
        )}
      />
    </View>
  );
  return (
    <Screen header={<Header title={t('history.title')} subtitle={title} />}>
      {error ? (
        <LoadFailure
          title={t('history.loadFailed')}
          error={error}
          onRetry={retry}
        />
      ) : (
        <ScreenList
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => (row.day ? 'day' : 'snapshot')}
          renderItem={renderRow}
          ListHeaderComponent={<CurrentTextCard scene={scene} />}
          ListEmptyComponent={snapshots ? emptyState : <LoadingState />}
        />
      )}
    </Screen>
  );
});

/** Route `History {sceneId}`: the versions of a scene, also if its file is missing. */
export function HistoryScreen({route}) {
  const {t} = useTranslation();
  return (
    <ProjectGate title={t('history.title')}>
      <SnapshotList sceneId={route.params.sceneId} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({empty: {paddingTop: SPACING.xl}});
