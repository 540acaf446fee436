import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { isExam } from '../../timetable/sessions';
import { AppText } from '../common/AppText';
import { CapsuleButton } from '../common/CapsuleButton';
import { Touchable } from '../common/Touchable';

const MAX_ITEM_FONT_SCALE = 1.15;

const WeekStripItem = memo(function WeekStripItem({ week, index, width, isSelected, isPast, onSelect }) {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  const { weekNumber, sessions } = week;
  const hasExam = sessions.some(isExam);

  return (
    <Touchable
      label={getText(hasExam ? 'week.stripItemWithExam' : 'week.title', { weekNumber })}
      aria-selected={isSelected}
      style={[styles.item, { width }]}
      onPress={() => onSelect(index)}
    >
      <View style={[styles.frame, isSelected && { borderColor: colors.text, backgroundColor: colors.surface }]}>
        <AppText
          variant={isPast && !isSelected ? 'caption' : 'captionStrong'}
          color={isPast && !isSelected ? 'textSecondary' : 'text'}
          maxFontScale={MAX_ITEM_FONT_SCALE}
        >
          {getText('week.stripItem', { weekNumber })}
        </AppText>
        {hasExam && <View style={[styles.examDot, { backgroundColor: colors.exam }]} />}
      </View>
    </Touchable>
  );
});

/** `currentIndex` is the index of the week that contains today, or -1 outside the term. */
export function WeekStrip({ weeks, selectedIndex, currentIndex, today, onSelect }) {
  const { isMotionReduced } = useTheme();
  const { getText } = useTranslator();
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [viewportWidth, setViewportWidth] = useState(0);
  // A whole number of items fills the viewport, so that none is clipped at rest.
  const visibleCount = Math.floor(viewportWidth / MIN_TOUCH_SIZE);
  const itemWidth = visibleCount > 0 ? viewportWidth / visibleCount : MIN_TOUCH_SIZE;

  useEffect(() => {
    if (visibleCount === 0) return;
    const firstVisibleIndex = Math.max(0, selectedIndex - Math.floor((visibleCount - 1) / 2));
    scrollViewRef.current.scrollTo({
      x: firstVisibleIndex * itemWidth,
      animated: hasScrolledRef.current && !isMotionReduced,
    });
    hasScrolledRef.current = true;
  }, [selectedIndex, visibleCount, itemWidth, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      >
        {weeks.map((week, index) => (
          <WeekStripItem
            key={week.startDate}
            week={week}
            index={index}
            width={itemWidth}
            isSelected={index === selectedIndex}
            isPast={week.endDate < today}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
      {currentIndex !== -1 && currentIndex !== selectedIndex && (
        <CapsuleButton label={getText('week.thisWeek')} onPress={() => onSelect(currentIndex)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 10, paddingBottom: 2 },
  item: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: 41,
    height: 33,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: 11,
  },
  examDot: { position: 'absolute', bottom: 2, width: 4, height: 4, borderRadius: 2 },
});
