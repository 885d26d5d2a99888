import {Path, Svg} from 'react-native-svg';

const DOTS = 'M9 5h.01M15 5h.01M9 12h.01M15 12h.01M9 19h.01M15 19h.01';
const DOT_DIAMETER = 2;

/**
 * Lucide's grip-vertical as one path, for Icon. The original's six circles are
 * six native views, in every row of a list.
 */
export function GripIcon({size, color, strokeWidth, ...props}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" {...props}>
      <Path
        d={DOTS}
        stroke={color}
        strokeWidth={DOT_DIAMETER + strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
