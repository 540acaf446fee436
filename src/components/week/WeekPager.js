import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useData } from '../../context/DataContext';
import { useServices } from '../../context/ServicesContext';
import { CELL_FONT_SIZES } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { WeekGrid } from './WeekGrid';

/** The pager mounts every page, so only the selected week and its two neighbors hold a grid. */
export function WeekPager({ pagerRef, weeks, selectedIndex, onIndexChange, onSessionPress }) {
  const { Pager } = useServices();
  const { professorColors, settings } = useData();
  const { fontScale } = useWindowDimensions();
  const [initialIndex] = useState(selectedIndex);
  const [pageSize, setPageSize] = useState(null);
  const fontSize = CELL_FONT_SIZES[settings.textSize] * Math.min(fontScale, MAX_FONT_SCALES.display);

  return (
    <Pager
      ref={pagerRef}
      initialPage={initialIndex}
      style={styles.pager}
      onLayout={(event) => setPageSize(event.nativeEvent.layout)}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {weeks.map((week, index) => (
        <View key={week.startDate} collapsable={false} aria-hidden={index !== selectedIndex}>
          {pageSize && Math.abs(index - selectedIndex) <= 1 && (
            <WeekGrid
              week={week}
              pageSize={pageSize}
              fontSize={fontSize}
              showProfessor={settings.showProfessor}
              professorColors={professorColors}
              onSessionPress={onSessionPress}
            />
          )}
        </View>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
