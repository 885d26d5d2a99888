import {useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {DEVICES} from '../devices';
import {Controls} from './controls';
import {DeviceFrame} from './device_frame';
import {FileManager} from './file_manager';
import './workbench.css';

// The app runs in an iframe, so its window, sheets and modals are the device's.
function Workbench() {
  const frameRef = useRef(null);
  const [deviceName, setDeviceName] = useState('phone');
  const [devHandle, setDevHandle] = useState(null);

  useEffect(() => {
    const frame = frameRef.current;
    const handleStart = () => setDevHandle(frame.contentWindow.deckleDev);
    frame.addEventListener('appstart', handleStart);
    return () => frame.removeEventListener('appstart', handleStart);
  }, []);

  function restartApp() {
    setDevHandle(null);
    frameRef.current.contentWindow.location.reload();
  }

  return (
    <main className="workbench">
      <DeviceFrame frameRef={frameRef} device={DEVICES[deviceName]} />
      <aside aria-label="Preview controls">
        <h1>Deckle</h1>
        <p className="hint">The phone app, running over browser stand-ins.</p>
        <h2>Device</h2>
        <div className="segments">
          {Object.entries(DEVICES).map(([name, {label}]) => (
            <button
              key={name}
              aria-pressed={name === deviceName}
              onClick={() => setDeviceName(name)}>
              {label}
            </button>
          ))}
        </div>
        {devHandle ? (
          <>
            <Controls devHandle={devHandle} onRestart={restartApp} />
            <FileManager devHandle={devHandle} />
          </>
        ) : (
          <p className="hint">Starting the app…</p>
        )}
      </aside>
    </main>
  );
}

/** Renders a device frame with the app in it, and the controls beside it. */
export function renderPage(container) {
  createRoot(container).render(<Workbench />);
}
