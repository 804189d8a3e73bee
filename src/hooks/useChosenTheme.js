import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import usePreferencesStore from '../stores/usePreferencesStore.js';
import themes from '../theme/themes.js';

export default function useChosenTheme() {
  const choice = usePreferencesStore(preferences => preferences.theme);
  const system = useColorScheme();

  // The system's own pickers and prompts follow the choice too.
  useEffect(() => {
    Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  return themes[choice] ?? themes[system] ?? themes.light;
}
