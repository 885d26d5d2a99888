import {useEffect, useRef, useState} from 'react';

// The bezel and the space around it, for both sides together.
const FRAME_MARGIN = 56;

/** The app's iframe at the size of `device`, scaled down if it would not fit. */
export function DeviceFrame({frameRef, device: {width, height}}) {
  const stageRef = useRef(null);
  const [stageSize, setStageSize] = useState(null);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setStageSize(entry.contentRect),
    );
    observer.observe(stageRef.current);
    return () => observer.disconnect();
  }, []);

  const scale = stageSize
    ? Math.min(
        1,
        stageSize.width / (width + FRAME_MARGIN),
        stageSize.height / (height + FRAME_MARGIN),
      )
    : 1;

  return (
    <div ref={stageRef} className="stage">
      <iframe
        ref={frameRef}
        title="Deckle"
        src="?view=app"
        width={width}
        height={height}
        style={{scale}}
      />
    </div>
  );
}
