import {useState} from 'react';

/** Returns `runTask(asyncFunction)` with the state of its latest call. */
export function useTask() {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runTask(task) {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      setErrorMessage(error.message);
    } finally {
      setIsRunning(false);
    }
  }

  return {runTask, isRunning, errorMessage};
}
