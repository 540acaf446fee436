import { SvgWidget } from 'react-native-android-widget';
import { BELL_ELEMENTS } from '../../theme/logo';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="62" height="62" viewBox="17 18.5 62 62">${BELL_ELEMENTS}</svg>`;

export function Logo({ side }) {
  return <SvgWidget svg={LOGO_SVG} style={{ width: side, height: side }} />;
}
