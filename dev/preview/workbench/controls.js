import {useState} from 'react';
import {useTask} from './use_task';

function Switch({label, hint, onChange}) {
  return (
    <label className="row">
      <span>
        {label}
        <small>{hint}</small>
      </span>
      <input
        type="checkbox"
        role="switch"
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** Sample data, and the conditions of the simulated phone. */
export function Controls({devHandle, onRestart}) {
  const {runTask, isRunning, errorMessage} = useTask();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const runAndRestart = task =>
    runTask(async () => {
      await task();
      onRestart();
    });
  const loadSample = sampleName =>
    runAndRestart(() => devHandle.installSample(sampleName));

  return (
    <>
      <h2>Data</h2>
      <fieldset className="buttons" disabled={isRunning}>
        <button className="primary" onClick={() => loadSample('series')}>
          Load sample series
        </button>
        <button onClick={() => loadSample('large')}>Load 1,000 scenes</button>
        <button onClick={onRestart}>Restart app</button>
        {isConfirmingReset ? (
          <button
            className="danger"
            onBlur={() => setIsConfirmingReset(false)}
            onClick={() => runAndRestart(devHandle.resetDevice)}>
            Erase everything?
          </button>
        ) : (
          <button onClick={() => setIsConfirmingReset(true)}>
            Reset to fresh install
          </button>
        )}
      </fieldset>
      {errorMessage ? <p role="alert">{errorMessage}</p> : null}

      <h2>Conditions</h2>
      <div className="card">
        <Switch
          label="Storage full"
          hint="Every write fails part-way"
          onChange={devHandle.setStorageFull}
        />
        <Switch
          label="Deny photo access"
          hint="The photo picker is refused"
          onChange={devHandle.setPhotoAccessDenied}
        />
        <Switch
          label="On-screen keyboard"
          hint="Appears while a field has focus"
          onChange={devHandle.setKeyboardSimulated}
        />
        <Switch
          label="App in background"
          hint="Saves on leaving, rescans on return"
          onChange={isInBackground => devHandle.setAppActive(!isInBackground)}
        />
      </div>
    </>
  );
}
