import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState === 'active';

export function onFrontChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onResume = listener =>
  onFrontChange(state => state === 'active' && listener());
