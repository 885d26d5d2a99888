import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {LoadingState} from '../feedback/progress';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {ResultList} from './result_list';
import {ResultTable} from './result_table';

function ResultContent({result, emptyMessage, close}) {
  const {t} = useTranslation();
  if (result.isEmpty) {
    return (
      <AppText color="textSecondary" style={styles.empty}>
        {emptyMessage ?? t('extensions.emptyResult')}
      </AppText>
    );
  }
  if (result.type === 'table') {
    return <ResultTable columns={result.columns} rows={result.rows} />;
  }
  if (result.type === 'list') {
    return <ResultList rows={result.rows} onOpen={close} />;
  }
  return (
    <AppText selectable variant="excerpt" style={styles.text}>
      {result.text}
    </AppText>
  );
}

/** Runs an extension's `command` and shows the result. Closing the sheet cancels it. */
export function ExtensionResultSheet({extension, command, sceneId, close}) {
  const {t} = useTranslation();
  const {extensions} = useStore();
  const runAction = useRunAction();
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCancelled = false;
    const options = {
      sceneId,
      onProgress: setProgress,
      isCancelled: () => isCancelled,
    };
    runAction(() => extensions.runCommand({extension, command}, options)).then(
      newResult => {
        if (newResult) {
          setResult(newResult);
        } else if (!isCancelled) {
          close();
        }
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [close, command, extension, extensions, runAction, sceneId]);

  return (
    <Sheet
      title={command.title}
      subtitle={extension.name}
      isFlush
      isScrollable={result?.type === 'text'}>
      {result ? (
        <ResultContent
          result={result}
          emptyMessage={command.emptyMessage}
          close={close}
        />
      ) : (
        <LoadingState label={t('extensions.running')} progress={progress} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: {padding: SPACING.xl, textAlign: 'center'},
  text: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
