import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../cells/card';
import {LoadingState} from '../../feedback/progress';
import {useStore} from '../../store_context';
import {ActionRow} from '../action_row';

// An empty bar, because a spinner would keep animating behind the editor.
const NO_PROGRESS = {completedCount: 0, totalCount: 1};

/** Stands in for appearances until the scenes have been searched: progress, or a failure. */
export const MentionStatus = observer(function MentionStatus() {
  const {t} = useTranslation();
  const {mentions} = useStore().project.world;
  return (
    <Card>
      {mentions.hasFailed ? (
        <ActionRow
          message={t('world.appearances.failed')}
          label={t('common.tryAgain')}
          onPress={() => mentions.refresh()}
        />
      ) : (
        <LoadingState
          label={t('world.appearances.searching')}
          progress={mentions.progress ?? NO_PROGRESS}
        />
      )}
    </Card>
  );
});
