import { useState } from 'react';
import { logError } from '../context/logError';

/** Wraps the async `action` for an event handler. Returns `[runAction, { isRunning, hasFailed }]`; runAction never rejects. */
export function useAsyncAction(operation, action) {
  const [status, setStatus] = useState('idle');

  async function runAction(...args) {
    setStatus('running');
    try {
      await action(...args);
      setStatus('idle');
    } catch (error) {
      logError(operation, error);
      setStatus('failed');
    }
  }

  return [runAction, { isRunning: status === 'running', hasFailed: status === 'failed' }];
}
