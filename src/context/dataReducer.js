import { DEFAULT_DATA } from '../storage/storedData';

/** `status` is 'loading', 'ready' or 'unreadable'. */
export const INITIAL_STATE = { status: 'loading', ...DEFAULT_DATA };

export function reduceData(state, event) {
  switch (event.type) {
    case 'loaded':
      return { status: 'ready', ...event.data };
    case 'loadFailed':
      return { status: 'unreadable', ...DEFAULT_DATA };
    case 'valueSaved':
      return { ...state, [event.name]: event.value };
    default:
      throw new Error(`unknown event.type ${event.type}`);
  }
}
