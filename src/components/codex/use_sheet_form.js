import {useRef, useState} from 'react';

import {getErrorMessage} from '../use_run_action';

/**
 * The state of a form in a sheet: `{draft, errors, isDirty, update, showErrors,
 * registerInput, submit}`. `update(patch)` changes the draft and clears the
 * errors. `showErrors(errorsByInput)` also focuses the first invalid input whose
 * ref is `registerInput(inputName)`, which scrolls its message into view.
 * `submit(action)` runs `action`, and turns what it throws into the error of
 * the input `inputsByErrorCode[code]`, or of `inputsByErrorCode.default`.
 */
export function useSheetForm(createInitialDraft, inputsByErrorCode) {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState({});
  const inputsByName = useRef(new Map()).current;

  function showErrors(errorsByInput) {
    setErrors(errorsByInput);
    const name = Object.keys(errorsByInput).find(key => errorsByInput[key]);
    inputsByName.get(name)?.focus();
  }

  return {
    draft,
    errors,
    isDirty: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    showErrors,
    registerInput: name => input => {
      inputsByName.set(name, input);
    },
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
        showErrors({[input]: getErrorMessage(error)});
      }
    },
  };
}
