import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { SWATCHES } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CountdownChip } from '../week/CountdownChip';
import { SessionSurface } from '../week/SessionSurface';

const CANVAS_SIZE = { width: 350, height: 290 };
const BLOCK_WIDTH = 45;
const SPREADSHEET_DATES = ['3/10', '3/11', '3/12'];
const SPREADSHEET_PERIODS = [1, 2, 3, 4, 5];
const TIMETABLE_COLUMNS = [
  [
    { height: 56, kind: 'lecture', professorColor: SWATCHES.blue },
    { height: 26, kind: 'lecture', professorColor: SWATCHES.rose },
    { height: 86, kind: 'practical', professorColor: SWATCHES.teal },
  ],
  [
    { height: 26, kind: 'lecture', professorColor: null },
    { height: 56, kind: 'lecture', professorColor: SWATCHES.purple },
    { height: 56, kind: 'pbl', professorColor: SWATCHES.yellow },
  ],
  [
    { height: 56, kind: 'lecture', professorColor: SWATCHES.rose },
    { height: 56, kind: 'lecture', professorColor: null },
    { height: 56, kind: 'lecture', professorColor: SWATCHES.blue },
  ],
  [
    { height: 86, kind: 'exam', professorColor: null },
    { height: 56, kind: 'lecture', professorColor: null },
  ],
];

/** A header cell with `label`, or a body cell with a bar in place of text. */
function SpreadsheetCell({ label, width = 54 }) {
  const { colors } = useTheme();
  const isHeader = label !== undefined;
  return (
    <View
      style={[
        styles.cell,
        { width, borderColor: colors.surfaceInset },
        isHeader && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {isHeader ? (
        <AppText variant="footnoteStrong" color="textSecondary" maxFontScale={1} style={styles.cellLabel}>
          {label}
        </AppText>
      ) : (
        <View style={[styles.cellBar, { backgroundColor: colors.surfaceInset }]} />
      )}
    </View>
  );
}

function Spreadsheet() {
  return (
    <Card style={styles.spreadsheet}>
      {['', ...SPREADSHEET_PERIODS].map((period, rowIndex) => (
        <View key={period} style={styles.spreadsheetRow}>
          <SpreadsheetCell label={period} width={26} />
          {SPREADSHEET_DATES.map((date) => (
            <SpreadsheetCell key={date} label={rowIndex === 0 ? date : undefined} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function Timetable() {
  return (
    <Card style={styles.timetable}>
      {TIMETABLE_COLUMNS.map((blocks, columnIndex) => (
        <View key={columnIndex} style={styles.timetableColumn}>
          {blocks.map((block, blockIndex) => (
            <SessionSurface key={blockIndex} width={BLOCK_WIDTH} {...block} />
          ))}
        </View>
      ))}
    </Card>
  );
}

/** A spreadsheet behind the timetable made from it, scaled down to the free space. */
export function WelcomeIllustration() {
  const { getText } = useTranslator();
  const [scale, setScale] = useState(1);

  function updateScale({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / CANVAS_SIZE.width, layout.height / CANVAS_SIZE.height));
  }

  return (
    <View aria-hidden style={styles.container} onLayout={updateScale}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Spreadsheet />
        <Timetable />
        <View style={styles.chip}>
          <CountdownChip title={getText('welcome.illustrationExam')} daysLeft={4} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 110, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', ...CANVAS_SIZE },
  spreadsheet: { position: 'absolute', top: 16, left: 10, borderRadius: 10, transform: [{ rotate: '-6deg' }] },
  spreadsheetRow: { flexDirection: 'row' },
  cell: { height: 28, alignItems: 'center', justifyContent: 'center', borderWidth: 0.5 },
  cellLabel: { fontSize: 10 },
  cellBar: { width: 26, height: 4, borderRadius: 2 },
  timetable: {
    position: 'absolute',
    top: 76,
    right: 8,
    flexDirection: 'row',
    gap: 4,
    padding: 12,
    overflow: 'visible',
    boxShadow: '0 10px 24px rgba(45, 31, 18, 0.12)',
  },
  timetableColumn: { gap: 4 },
  chip: { position: 'absolute', top: 52, right: 0 },
});
