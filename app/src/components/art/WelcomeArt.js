import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const BARS = [46, 70, 58, 98, 128];

/** A whole with one exact part lifted out of it, before a rising chart. */
export function WelcomeArt() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 220">
      <Circle cx={160} cy={112} r={104} fill={colors.white} opacity={0.6} />
      {BARS.map((size, index) => (
        <Rect
          key={size}
          x={164 + index * 27}
          y={196 - size}
          width={19}
          height={size}
          rx={7}
          fill={index === BARS.length - 1 ? colors.mauve : colors.white}
        />
      ))}
      <Path d="M112 126V56a70 70 0 1 0 70 70z" fill={colors.indigo} />
      <Path d="M112 126 62.5 175.5A70 70 0 0 1 42 126z" fill={colors.mauve} />
      <Path d="M126 112V42a70 70 0 0 1 70 70z" fill={colors.orange} />
      <Path d="M20 198h284" stroke={colors.indigo} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="m218 82 26-28 16 12 26-34m-17 0h17v17"
        fill="none"
        stroke={colors.indigo}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={40} cy={48} r={7} fill={colors.orange} />
      <Circle cx={66} cy={26} r={4} fill={colors.mauve} />
    </Svg>
  );
}
