import { SvgXml } from 'react-native-svg';
import { BELL_ELEMENTS } from '../../theme/logo';
import { useTheme } from '../../theme/ThemeContext';

export function BrandMark({ size }) {
  const { colors } = useTheme();
  const tile = `<rect width="96" height="96" rx="22" fill="${colors.inverse}"/>`;
  return <SvgXml width={size} height={size} xml={`<svg viewBox="0 0 96 96">${tile}${BELL_ELEMENTS}</svg>`} />;
}
