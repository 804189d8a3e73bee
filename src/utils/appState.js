import { AppState } from 'react-native';

// At launch the state can be unknown, which must not disable any button.
export const isInFront = () =>
  !['background', 'inactive'].includes(AppState.currentState);

export function onFrontChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onResume = listener =>
  onFrontChange(state => state === 'active' && listener());
