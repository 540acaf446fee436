import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findProfessorColor } from '../../timetable/professors';
import { buildWeekLayout } from '../../timetable/weekLayout';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ScreenBody } from '../common/Screen';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DAY_HEADER_HEIGHT, DayHeader } from './DayHeader';
import { getCellFrame, getGridHeight, positionColumns, positionRows } from './gridGeometry';
import { PeriodRow } from './PeriodRow';
import { SessionCell } from './SessionCell';

export const GRID_MARGIN = 6;
const CARD_BORDER_WIDTH = 1;

function EmptyWeek() {
  const { getText } = useTranslator();
  return (
    <ScreenBody>
      <EmptyState icon="coffee" tone="warning" title={getText('week.empty')} paragraphs={[getText('week.emptyHint')]} />
    </ScreenBody>
  );
}

function GridBody({ columns, rows, professorColors, onSessionPress, ...cellProps }) {
  return (
    <ScrollView alwaysBounceVertical={false}>
      <View style={{ height: getGridHeight(rows) }}>
        {rows.map((row) => (
          <PeriodRow key={row.period} row={row} />
        ))}
        {columns.flatMap((column) =>
          column.cells.map((cell) => (
            <SessionCell
              key={cell.session.id}
              session={cell.session}
              frame={getCellFrame(cell, column, rows)}
              professorColor={findProfessorColor(professorColors, cell.session.professor)}
              onPress={onSessionPress}
              {...cellProps}
            />
          )),
        )}
        <CurrentTimeLine columns={columns} rows={rows} />
      </View>
    </ScrollView>
  );
}

/** One page of the pager, `pageSize` large. Memoized, so that a swipe or an opening sheet re-renders no cell. */
export const WeekGrid = memo(function WeekGrid({ week, pageSize, fontSize, ...bodyProps }) {
  const layout = buildWeekLayout(week);
  const columns = positionColumns(layout.columns, pageSize.width - 2 * (GRID_MARGIN + CARD_BORDER_WIDTH));
  const rows = positionRows(layout.rows, pageSize.height - DAY_HEADER_HEIGHT - 2 * CARD_BORDER_WIDTH, fontSize);

  return (
    <Card testID="week-grid" style={styles.card}>
      <DayHeader columns={columns} />
      {week.sessions.length === 0 ? (
        <EmptyWeek />
      ) : (
        <GridBody columns={columns} rows={rows} fontSize={fontSize} {...bodyProps} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: GRID_MARGIN, borderWidth: CARD_BORDER_WIDTH },
});
