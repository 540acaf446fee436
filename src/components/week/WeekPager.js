import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../context/DataContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../theme/ThemeContext';
import { CELL_FONT_SIZES } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { WeekGrid } from './WeekGrid';

/** The pager mounts every page, so only the selected week and its two neighbors hold a grid. */
export function WeekPager({ pagerRef, weeks, selectedIndex, onIndexChange, onSessionPress }) {
  const { Pager } = useServices();
  const { professorColors, settings } = useData();
  const { fontScale } = useTheme();
  const [initialIndex] = useState(selectedIndex);
  const [pageSize, setPageSize] = useState(null);
  const fontSize = CELL_FONT_SIZES[settings.textSize] * Math.min(fontScale, MAX_FONT_SCALES.display);
  // Lags behind selectedIndex, so that the selected week is painted before a new neighbor is rendered.
  const deferredIndex = useDeferredValue(pageSize ? selectedIndex : null);

  /** Ignores the empty layout of a covered screen, and a layout that repeats the current size. */
  function updatePageSize(event) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && (width !== pageSize?.width || height !== pageSize?.height)) setPageSize({ width, height });
  }

  function shouldMountGrid(index) {
    const isNeighbor = (otherIndex) => otherIndex !== null && Math.abs(index - otherIndex) <= 1;
    return index === selectedIndex || (isNeighbor(selectedIndex) && isNeighbor(deferredIndex));
  }

  return (
    <Pager
      ref={pagerRef}
      initialPage={initialIndex}
      style={styles.pager}
      onLayout={updatePageSize}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {weeks.map((week, index) => (
        <View key={week.startDate} collapsable={false} aria-hidden={index !== selectedIndex}>
          {pageSize && shouldMountGrid(index) && (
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
