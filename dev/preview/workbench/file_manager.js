import {useEffect, useState} from 'react';
import {FileDialog} from './file_dialog';

const REFRESH_INTERVAL_MS = 1000;
const MAX_ROW_COUNT = 200;
const ROOT_PREFIX = /^Projects\//;

/** Lists the device's files, and opens one as another app would. */
export function FileManager({devHandle}) {
  const [paths, setPaths] = useState(devHandle.listFiles);
  const [query, setQuery] = useState('');
  const [openFile, setOpenFile] = useState(null);

  useEffect(() => {
    const refreshPaths = () => setPaths(devHandle.listFiles());
    const intervalId = setInterval(refreshPaths, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [devHandle]);

  // `text` is null for a file that is not UTF-8.
  async function openPath(path) {
    const text = await devHandle.readFile(path).catch(() => null);
    setOpenFile({path, text, isNew: false});
  }

  function addFile() {
    const scenePath = paths.find(path => path.endsWith('.md')) ?? 'Projects/';
    const path = scenePath.replace(/[^/]*$/, 'New scene.md');
    setOpenFile({path, text: '', isNew: true});
  }

  const matchingPaths = paths.filter(path =>
    path.toLowerCase().includes(query.toLowerCase()),
  );

  return (
    <>
      <h2>Files, as another app sees them</h2>
      <div className="toolbar">
        <input
          type="search"
          aria-label="Filter files"
          placeholder="Filter by path"
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
        <button onClick={addFile}>Add file</button>
      </div>
      <div className="card files">
        {matchingPaths.slice(0, MAX_ROW_COUNT).map(path => (
          <button key={path} title={path} onClick={() => openPath(path)}>
            {path.split('/').at(-1)}
            <small>{path.replace(ROOT_PREFIX, '').replace(/[^/]*$/, '')}</small>
          </button>
        ))}
        {matchingPaths.length === 0 ? <p className="hint">No files</p> : null}
        {matchingPaths.length > MAX_ROW_COUNT ? (
          <p className="hint">Filter to see the rest</p>
        ) : null}
      </div>
      {openFile ? (
        <FileDialog
          devHandle={devHandle}
          file={openFile}
          onClose={() => setOpenFile(null)}
        />
      ) : null}
    </>
  );
}
