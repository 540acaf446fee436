import { Text } from 'react-native';
import { FONTS } from '../../theme/tokens';
import { addBreakHints, countLines, getLineHeight } from './cellText';
import { SessionSurface } from './SessionSurface';

/** Draws a session at `width` × `height`. `fontSize` already includes the system text scale. */
export function SessionBlock({ session, professorColor, showProfessor, fontSize, width, height }) {
  const professor = showProfessor ? session.professor : null;

  function renderText(color) {
    const textStyle = { color, lineHeight: getLineHeight(fontSize), includeFontPadding: false };
    return (
      <>
        <Text
          allowFontScaling={false}
          android_hyphenationFrequency="normal"
          lineBreakStrategyIOS="hangul-word"
          numberOfLines={countLines(height, fontSize) - (professor ? 1 : 0)}
          style={[textStyle, { fontSize, fontFamily: session.kind === 'other' ? FONTS.regular : FONTS.semibold }]}
        >
          {addBreakHints(session.title, width, fontSize)}
        </Text>
        {professor && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[textStyle, { fontSize: fontSize - 1, fontFamily: FONTS.regular }]}
          >
            {professor}
          </Text>
        )}
      </>
    );
  }

  return (
    <SessionSurface
      kind={session.kind}
      professorColor={professorColor}
      width={width}
      height={height}
      renderText={renderText}
    />
  );
}
