import { TextWidget } from 'react-native-android-widget';
import { wrapText } from '../../theme/textLayout';
import { FONTS } from '../../theme/tokens';

/** The font padding, in ems, that a TextView adds above the ascent and below the descent. */
const SANS_PADDING = { top: 0.12, bottom: 0.06 };
const SERIF_PADDING = { top: 0.23, bottom: 0.1 };

/**
 * `font` is a key of FONTS. Negative margins cancel the font padding, which the library cannot disable. The system
 * font scale is ignored because the layouts are computed in dp; `settings.textSize` applies instead.
 */
export function StyledText({ text, size, color, font = 'regular', maxLines = 1, style }) {
  const fontPadding = font === 'serif' ? SERIF_PADDING : SANS_PADDING;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color,
        fontSize: size,
        fontFamily: FONTS[font],
        marginTop: -fontPadding.top * size,
        marginBottom: -fontPadding.bottom * size,
        ...style,
      }}
    />
  );
}

/** A StyledText whose lines are broken for `width`. */
export function WrappedText({ text, width, ...textProps }) {
  const lines = wrapText(text, { fontSize: textProps.size, width, maxLines: textProps.maxLines });
  return <StyledText {...textProps} text={lines.join('\n')} />;
}
