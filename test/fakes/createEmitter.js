export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(payload) {
      listeners.forEach((listener) => listener(payload));
    },
  };
}

/** Like createEmitter, but an event with no listener is delivered to the next one, as on a cold start. */
export function createBufferedEmitter() {
  const bufferedPayloads = [];
  let currentListener = null;
  return {
    addListener(listener) {
      currentListener = listener;
      bufferedPayloads.splice(0).forEach((payload) => listener(payload));
      return () => {
        currentListener = null;
      };
    },
    emitEvent(payload) {
      if (currentListener) currentListener(payload);
      else bufferedPayloads.push(payload);
    },
  };
}
