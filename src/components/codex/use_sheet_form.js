import {useState} from 'react';

import {getErrorMessage} from '../use_run_action';

/**
 * The state of a form in a sheet: `{draft, errors, isDirty, update, setErrors,
 * submit}`. `update(patch)` changes the draft and clears the errors.
 * `submit(action)` runs `action`, and turns what it throws into the error of
 * the input `inputsByErrorCode[code]`, or of `inputsByErrorCode.default`.
 */
export function useSheetForm(createInitialDraft, inputsByErrorCode) {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState({});
  return {
    draft,
    errors,
    isDirty: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    setErrors,
    update(patch) {
      setDraft(oldDraft => ({...oldDraft, ...patch}));
      setErrors({});
    },
    async submit(action) {
      try {
        await action();
      } catch (error) {
        const input =
          inputsByErrorCode[error.code] ?? inputsByErrorCode.default;
        setErrors({[input]: getErrorMessage(error)});
      }
    },
  };
}
