import { G, Path, Rect, Svg } from 'react-native-svg';
import { MARK_COLORS } from '../theme/themes.js';

/** A shell prompt whose cursor is a tick. */
export default function Mark({ size = 64 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="12 12 84 84">
      <Rect
        x={12}
        y={12}
        width={84}
        height={84}
        rx={19}
        fill={MARK_COLORS.ground}
      />
      <G
        fill="none"
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M31 42 L44 54 L31 66" stroke={MARK_COLORS.prompt} />
        <Path d="M53 57 L62 66 L78 42" stroke={MARK_COLORS.tick} />
      </G>
    </Svg>
  );
}
