import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

const ANIMATION_MILLISECONDS = 240;

/** Content that overflows takes the touch responder so that it scrolls. Otherwise a drag moves the sheet. */
function SheetContent({ children }) {
  const { bottom } = useScreenInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > 1;

  return (
    <ScrollView
      scrollEnabled={isOverflowing}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <View
        style={[styles.content, { paddingBottom: Math.max(bottom, SPACING.screen) }]}
        onStartShouldSetResponder={() => isOverflowing}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** A bottom sheet. `sheet` is the result of useSheet; `title` and `message` are optional. */
export function Sheet({ sheet, title, message, children }) {
  const { isOpen, closeSheet, handleHidden } = sheet;
  const { colors, isMotionReduced } = useTheme();
  const { getText } = useTranslator();
  const { top } = useScreenInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Modal
      isVisible={isOpen}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MILLISECONDS}
      animationOutTiming={ANIMATION_MILLISECONDS}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          role="button"
          aria-label={getText('common.close')}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
          onPress={closeSheet}
        />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      swipeDirection="down"
      propagateSwipe
      style={styles.modal}
      onSwipeComplete={closeSheet}
      onBackButtonPress={closeSheet}
      onModalHide={handleHidden}
    >
      <View
        style={[styles.sheet, { backgroundColor: colors.surface, maxHeight: height - top - SPACING.screen }]}
        onAccessibilityEscape={closeSheet}
      >
        <View style={[styles.handle, { backgroundColor: colors.surfaceInset }]} />
        <SheetContent>
          {title && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          {message && (
            <AppText variant="paragraph" color="textSecondary">
              {message}
            </AppText>
          )}
          {children}
        </SheetContent>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  backdrop: { flex: 1 },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, marginBottom: 16, borderRadius: 2 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});
