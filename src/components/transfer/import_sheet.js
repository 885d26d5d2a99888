import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useStore} from '../store_context';
import {ImportResultSheet} from './import_result_sheet';
import {ImportReviewSheet} from './import_review_sheet';
import {ImportSourceSheet} from './import_source_sheet';
import {ProgressSheet} from './progress_sheet';

/** Shows the step that `session`, an ImportSession, has reached. */
export const ImportSheet = observer(function ImportSheet({
  session,
  prefersBook,
  close,
}) {
  const {t} = useTranslation();
  const {openingProgress} = useStore();
  const [choices, setChoices] = useState({prefersBook, typedName: null});
  const {task, plan, result} = session;
  if (result) {
    return <ImportResultSheet session={session} close={close} />;
  }
  if (task.phase && task.phase !== 'choosing') {
    return (
      <ProgressSheet
        title={t('import.title')}
        subtitle={plan?.source.name}
        task={task}
        progress={openingProgress ?? task.progress}
        canCancel={task.phase !== 'opening'}
      />
    );
  }
  return plan ? (
    <ImportReviewSheet
      session={session}
      choices={choices}
      onChange={setChoices}
    />
  ) : (
    <ImportSourceSheet session={session} />
  );
});
