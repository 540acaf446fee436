import { useEffect } from 'react';
import { createBufferedEmitter } from './createEmitter';

export function createFakeShareIntake() {
  const emitter = createBufferedEmitter();

  function Subscription({ onFile }) {
    useEffect(() => emitter.addListener(onFile), [onFile]);
    return null;
  }

  return { Subscription, shareFile: emitter.emitEvent };
}
