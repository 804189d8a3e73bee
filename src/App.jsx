import { ThemeProvider } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ToastHost from './components/ToastHost.jsx';
import useChosenTheme from './hooks/useChosenTheme.js';
import RootNavigator from './navigation/RootNavigator.jsx';
import { startRuntime } from './runtime.js';
import StartScreen from './screens/StartScreen.jsx';

/** `world` is everything outside the app: its service and the phone's own. */
export default function App({ world }) {
  const theme = useChosenTheme();
  const [stage, setStage] = useState('starting');

  useEffect(() => {
    if (stage === 'starting') {
      startRuntime(world).then(
        () => setStage('running'),
        () => setStage('failed'),
      );
    }
  }, [stage, world]);

  return (
    <GestureHandlerRootView
      style={[styles.fill, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider value={theme}>
          <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill}>
              {stage === 'running' ? (
                <RootNavigator />
              ) : (
                <StartScreen
                  failed={stage === 'failed'}
                  onRetry={() => setStage('starting')}
                />
              )}
              <ToastHost />
            </View>
          </KeyboardAvoidingView>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
