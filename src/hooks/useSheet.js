import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/** Returns the `sheet` prop of Sheet. `item`, the argument of `openSheet`, stays set while the sheet slides out. */
export function useSheet(initialItem = null) {
  const [item, setItem] = useState(initialItem);
  const [isOpen, setIsOpen] = useState(initialItem !== null);
  const hiddenCallbackRef = useRef(null);

  const openSheet = useCallback((newItem = null) => {
    setItem(newItem);
    setIsOpen(true);
  }, []);
  const closeSheet = useCallback(() => setIsOpen(false), []);

  /** Runs `callback` after the exit animation, when it is safe to navigate or to open another modal. */
  function closeSheetThen(callback) {
    hiddenCallbackRef.current = callback;
    closeSheet();
  }

  function handleHidden() {
    hiddenCallbackRef.current?.();
    hiddenCallbackRef.current = null;
  }

  // A shared file or a widget tap can navigate away, and a modal would cover the new screen.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

  return { item, isOpen, openSheet, closeSheet, closeSheetThen, handleHidden };
}
