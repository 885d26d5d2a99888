import {useEffect, useState} from 'react';

/**
 * Runs `loadValue`, a memoized async function, whenever it or `revision`
 * changes. Returns `{value, error, retry}`. `value` is undefined until the first
 * result, and stays while a later one loads.
 */
export function useAsyncValue(loadValue, revision) {
  const [state, setState] = useState({value: undefined, error: null});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setState({value, error: null}),
      error => isCurrent && setState({value: undefined, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, revision, attemptCount]);

  return {...state, retry: () => setAttemptCount(count => count + 1)};
}
