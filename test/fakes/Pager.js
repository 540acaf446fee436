import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const PAGE_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

/** Like react-native-pager-view on iOS: mounts every child, reads `initialPage` once and sends no first event. */
export function FakePager({ ref, initialPage, onLayout, onPageSelected, children }) {
  const [position, setPosition] = useState(initialPage);

  function selectPage(newPosition) {
    if (newPosition < 0 || newPosition >= children.length) return;
    setPosition(newPosition);
    onPageSelected({ nativeEvent: { position: newPosition } });
  }

  const reportLayout = useEffectEvent(() => onLayout({ nativeEvent: { layout: PAGE_LAYOUT } }));
  useEffect(() => {
    reportLayout();
  }, []);
  useImperativeHandle(ref, () => ({ setPageWithoutAnimation: selectPage }));

  return (
    <View testID="pager" onSwipe={(pageOffset) => selectPage(position + pageOffset)}>
      {children}
    </View>
  );
}
