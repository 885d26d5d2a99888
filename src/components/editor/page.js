import FileX from 'lucide-react-native/icons/file-x';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../feedback/empty_state';
import {LoadingState} from '../feedback/progress';
import {BufferInput} from '../text/buffer_input';
import {getErrorMessage} from '../use_run_action';
import {useCaretReturn} from './use_caret_return';

const PageInput = observer(function PageInput({session, pane, ...inputProps}) {
  const inputRef = useRef(null);
  const handleBlur = useCaretReturn(session, pane, inputRef);
  const isActive = session.activePane === pane;
  return (
    <BufferInput
      {...inputProps}
      ref={inputRef}
      buffer={pane.document.buffer}
      isReadOnly={pane.document.isReadOnly}
      isActive={isActive}
      autoFocus={isActive && session.isWriting}
      onFocus={() => session.startWriting(pane)}
      onBlur={handleBlur}
    />
  );
});

/**
 * Loads the document of `pane`, and shows it or why it did not open.
 * `accessibilityLabel` and `placeholder` go to the input; `failureAction` is a
 * second Button for the failure state.
 */
export const Page = observer(function Page({pane, failureAction, ...props}) {
  const {t} = useTranslation();
  useEffect(() => {
    pane.load();
  }, [pane]);

  if (pane.error) {
    return (
      <EmptyState
        icon={FileX}
        title={t('editor.states.failedTitle')}
        message={getErrorMessage(pane.error)}
        action={{label: t('common.tryAgain'), onPress: () => pane.load()}}
        secondaryAction={failureAction}
      />
    );
  }
  return pane.document ? (
    <PageInput pane={pane} {...props} />
  ) : (
    <LoadingState />
  );
});
