import {useEffect, useRef, useState} from 'react';
import {useTask} from './use_task';

/**
 * Edits, renames or deletes one file. The app is in the background while the
 * dialog is open, as it would be behind another app, and rescans on its return.
 */
export function FileDialog({devHandle, file, onClose}) {
  const dialogRef = useRef(null);
  const [path, setPath] = useState(file.path);
  const [text, setText] = useState(file.text);
  const {runTask, isRunning, errorMessage} = useTask();

  useEffect(() => {
    dialogRef.current.showModal();
    devHandle.setAppActive(false);
    return () => devHandle.setAppActive(true);
  }, [devHandle]);

  const saveFile = () =>
    runTask(async () => {
      if (!file.isNew && path !== file.path) {
        await devHandle.renameFile(file.path, path);
      }
      if (file.isNew || text !== file.text) {
        await devHandle.writeFile(path, text);
      }
      onClose();
    });

  const deleteFile = () =>
    runTask(async () => {
      await devHandle.removeFile(file.path);
      onClose();
    });

  return (
    <dialog ref={dialogRef} aria-label="File" onClose={onClose}>
      <label>
        Path
        <input value={path} onChange={event => setPath(event.target.value)} />
      </label>
      {text === null ? (
        <p className="hint">This file is not UTF-8 text.</p>
      ) : (
        <label>
          Content
          <textarea
            rows={18}
            spellCheck={false}
            value={text}
            onChange={event => setText(event.target.value)}
          />
        </label>
      )}
      {errorMessage ? <p role="alert">{errorMessage}</p> : null}
      <fieldset className="toolbar" disabled={isRunning}>
        {file.isNew ? null : (
          <button className="danger" onClick={deleteFile}>
            Delete file
          </button>
        )}
        <button onClick={onClose}>Cancel</button>
        <button className="primary" onClick={saveFile}>
          Save file
        </button>
      </fieldset>
    </dialog>
  );
}
