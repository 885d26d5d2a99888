import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {observer} from 'mobx-react';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {
  AppText,
  Button,
  Header,
  IconButton,
  LoadingState,
  ProjectGate,
  Screen,
  useRunAction,
  useStore,
} from '../../components';
import {LoadFailure} from '../../components/feedback/load_failure';
import {DiffSummary} from '../../components/history/diff_summary';
import {DiffView} from '../../components/history/diff_view';
import {
  formatSnapshotTime,
  useSnapshotActions,
} from '../../components/history/use_snapshot_actions';
import {useAsyncValue} from '../../components/use_async_value';
import {diffBodies} from '../../editor/diff/diff_bodies';

// In a shorter window a footer would leave only a few lines for the text.
const MIN_FOOTER_WINDOW_HEIGHT = 480;

/** Without a readable scene there is nothing to compare, so the version is shown whole. */
async function loadComparison(
  {history, manuscript, texts},
  sceneId,
  snapshotId,
) {
  const snapshots = await history.listSnapshots(sceneId);
  const {body} = await history.readSnapshot(sceneId, snapshotId);
  const hasCurrentText = manuscript.getScene(sceneId)?.isReadOnly === false;
  return {
    snapshot: snapshots.find(snapshot => snapshot.id === snapshotId),
    hasCurrentText,
    diff: diffBodies(
      body,
      hasCurrentText ? await texts.readBody(sceneId) : body,
    ),
  };
}

function RestoreButton({onRestore, ...buttonProps}) {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    setIsBusy(true);
    await runAction(onRestore);
    setIsBusy(false);
  }

  return (
    <Button
      icon={RotateCcw}
      label={t('compare.restore')}
      isBusy={isBusy}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}

const Comparison = observer(function Comparison({sceneId, snapshotId}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const {relabel, restore} = useSnapshotActions(sceneId);
  const viewRef = useRef(null);
  const hasFooter = useWindowDimensions().height >= MIN_FOOTER_WINDOW_HEIGHT;
  const {value, error, retry} = useAsyncValue(
    useCallback(
      () => loadComparison(project, sceneId, snapshotId),
      [project, sceneId, snapshotId],
    ),
    `${project.history.revision}:${project.manuscript.getScene(sceneId)?.updatedAt}`,
  );

  if (!value) {
    return (
      <Screen background="page" header={<Header title={t('compare.title')} />}>
        {error ? (
          <LoadFailure
            title={t('compare.loadFailed')}
            error={error}
            onRetry={retry}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const {snapshot, diff, hasCurrentText} = value;
  const hasChanges = diff.paragraphs.some(paragraph => paragraph.isChanged);
  const header = (
    <Header
      title={formatSnapshotTime(snapshot)}
      subtitle={t(
        hasCurrentText ? 'compare.subtitle' : 'compare.missingSubtitle',
      )}>
      <IconButton
        icon={Bookmark}
        label={t(snapshot.label ? 'history.editLabel' : 'history.addLabel')}
        onPress={() => relabel(snapshot)}
      />
      {hasChanges && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('compare.previousChange')}
            onPress={() => viewRef.current.showChange(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('compare.nextChange')}
            onPress={() => viewRef.current.showChange(1)}
          />
        </>
      )}
      {!hasFooter && (
        <RestoreButton
          variant="plain"
          isCompact
          onRestore={() => restore(snapshot)}
        />
      )}
    </Header>
  );
  const footer = (
    <>
      <RestoreButton onRestore={() => restore(snapshot)} />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {t(
          hasCurrentText ? 'compare.restoreNote' : 'compare.restoreMissingNote',
        )}
      </AppText>
    </>
  );
  return (
    <Screen background="page" header={header} footer={hasFooter && footer}>
      {hasCurrentText && <DiffSummary diff={diff} label={snapshot.label} />}
      <DiffView ref={viewRef} paragraphs={diff.paragraphs} />
    </Screen>
  );
});

/** Route `Compare {sceneId, snapshotId}`: a version against the current text. Opened from History. */
export function CompareScreen({route}) {
  const {t} = useTranslation();
  return (
    <ProjectGate title={t('compare.title')}>
      <Comparison {...route.params} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({note: {textAlign: 'center'}});
