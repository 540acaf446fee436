import { cloneElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_DRAG_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 50;
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** Stands in for react-native-pager-view, which has no web implementation. Swipes with a mouse or a finger. */
export function BrowserPager({ ref, initialPage, style, onLayout, onPageSelected, children }) {
  const [position, setPosition] = useState(initialPage);
  const [dragDistance, setDragDistance] = useState(0);
  const [isAnimated, setIsAnimated] = useState(false);
  const dragStartRef = useRef(null);

  function selectPage(newPosition) {
    setPosition(newPosition);
    onPageSelected({ nativeEvent: { position: newPosition } });
  }

  useImperativeHandle(ref, () => ({
    setPageWithoutAnimation(newPosition) {
      setIsAnimated(false);
      selectPage(newPosition);
    },
  }));

  function startDrag(event) {
    dragStartRef.current = event.clientX;
  }

  function continueDrag(event) {
    if (dragStartRef.current === null) return;
    const distance = event.clientX - dragStartRef.current;
    if (Math.abs(distance) < MIN_DRAG_DISTANCE) return;
    // The capture also retargets the click, so a swipe does not press the cell under the pointer.
    event.currentTarget.setPointerCapture(event.pointerId);
    setIsAnimated(false);
    setDragDistance(distance);
  }

  function resetDrag() {
    dragStartRef.current = null;
    setIsAnimated(true);
    setDragDistance(0);
  }

  function endDrag(event) {
    const distance = event.clientX - (dragStartRef.current ?? event.clientX);
    const targetPosition = position - Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && children[targetPosition]) selectPage(targetPosition);
    resetDrag();
  }

  const trackStyle = {
    ...FILL_STYLE,
    userSelect: 'none',
    transform: `translateX(calc(${-position * 100}% + ${dragDistance}px))`,
    transition: isAnimated ? 'transform 200ms ease-out' : 'none',
  };

  return (
    <View style={[style, { overflow: 'clip' }]} onLayout={onLayout}>
      <div
        className="pager-track"
        style={trackStyle}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onPointerCancel={resetDrag}
      >
        {children.map((page, index) => (
          <div key={page.key} style={{ ...FILL_STYLE, left: `${index * 100}%` }} inert={index !== position}>
            {cloneElement(page, { style: StyleSheet.absoluteFill })}
          </div>
        ))}
      </div>
    </View>
  );
}
