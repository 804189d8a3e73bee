import { useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '../utils/appState.js';

export default function useInFront() {
  return useSyncExternalStore(onFrontChange, isInFront);
}
