import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../../styles/tokens.js';

export function Logo({ size = 44 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44" aria-hidden>
      <Rect width={44} height={44} rx={10} fill={LIGHT_COLORS.card} />
      <Path
        d="M9 33h8v-8h8v-8h9"
        fill="none"
        stroke={LIGHT_COLORS.brand}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={10.5} r={3.2} fill={LIGHT_COLORS.accent} />
    </Svg>
  );
}
