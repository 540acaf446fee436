import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS } from '../../theme/tokens';

const { inverse: TILE_COLOR, onInverse: IVORY, countdownText: GOLD } = COLORS.light;
const CORAL = '#E0674A';

/** The app icon, as in assets/icon.svg. */
export function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={TILE_COLOR} />
      <Path d="M46.5 19v22H28.5C28.5 29 35 20 46.5 19z" fill={IVORY} />
      <Path d="M49.5 19C61 20 67.5 29 67.5 41h-18z" fill={GOLD} />
      <Path d="M28.5 44h18v14H26.5q2-6 2-14z" fill={GOLD} />
      <Path d="M49.5 44h18q0 8 2 14h-20z" fill={CORAL} />
      <Rect x={20} y={61} width={56} height={8} rx={4} fill={IVORY} />
      <Path d="M40 72h16a8 8 0 0 1-16 0z" fill={GOLD} />
    </Svg>
  );
}
