import { Text } from 'react-native';
import { FONTS } from '../../theme/tokens';
import { layoutCellText } from './cellText';
import { SessionSurface } from './SessionSurface';

function TextLine({ text, ...style }) {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={{ includeFontPadding: false, ...style }}>
      {text}
    </Text>
  );
}

/** Draws a session at `width` × `height`. `fontSize` already includes the system text scale. */
export function SessionBlock({ session, professorColor, showProfessor, fontSize, width, height }) {
  const { title, kind } = session;
  const professor = showProfessor ? session.professor : null;
  const { titleLines, titleFontSize, professorFontSize, lineHeight } = layoutCellText(
    { title, professor },
    { width, height, fontSize },
  );
  const titleFont = kind === 'other' ? FONTS.regular : FONTS.semibold;

  function renderText(color) {
    return (
      <>
        {titleLines.map((line, index) => (
          <TextLine
            key={index}
            text={line}
            fontFamily={titleFont}
            fontSize={titleFontSize}
            lineHeight={lineHeight}
            color={color}
          />
        ))}
        {professor && (
          <TextLine
            text={professor}
            fontFamily={FONTS.regular}
            fontSize={professorFontSize}
            lineHeight={lineHeight}
            color={color}
          />
        )}
      </>
    );
  }

  return (
    <SessionSurface kind={kind} professorColor={professorColor} width={width} height={height} renderText={renderText} />
  );
}
