import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';
import { DECORATION_ALPHAS, PALETTES } from '../theme';
import { createPatternSvg } from './patterns';

function getOutlineStyle(sessionStyle, scheme) {
  if (sessionStyle.outline === 'exam') return { borderWidth: 2, borderColor: PALETTES[scheme].surface.accent };
  return {
    borderWidth: 1,
    borderColor: `${sessionStyle[scheme].text}${DECORATION_ALPHAS.dashed}`,
    borderStyle: 'dashed',
  };
}

/** Draws the fill, pattern and outline of a session around one child, and the top line when `topLineHeight` is set. */
export function SessionBox({ sessionStyle, scheme, size, radius, topLineHeight, style, children }) {
  const { fill, text } = sessionStyle[scheme];
  const shape = { ...size, borderRadius: radius };
  return (
    <OverlapWidget style={{ ...shape, backgroundColor: fill, overflow: 'hidden', ...style }}>
      {sessionStyle.pattern && <SvgWidget svg={createPatternSvg(sessionStyle.pattern, text, size)} style={size} />}
      {topLineHeight && sessionStyle.topLine && (
        <FlexWidget style={{ width: size.width, height: topLineHeight, backgroundColor: sessionStyle.topLine }} />
      )}
      {children}
      {sessionStyle.outline && <FlexWidget style={{ ...shape, ...getOutlineStyle(sessionStyle, scheme) }} />}
    </OverlapWidget>
  );
}
