import {
  NavigationContainer,
  useNavigationContainerRef,
  useTheme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import IncomingRequest from '../components/requests/IncomingRequest.jsx';
import SheetHost from '../components/sheets/SheetHost.jsx';
import RequestScreen from '../screens/RequestScreen.jsx';
import { world } from '../services/world.js';
import useSessionStore from '../stores/useSessionStore.js';
import { dismissSheets } from '../stores/useSheetStore.js';
import {
  accountRoutes,
  anytimeRoutes,
  signedOutRoutes,
} from './accountRoutes.js';
import Header from './Header.jsx';
import { manageRoutes } from './manageRoutes.js';
import TabNavigator from './TabNavigator.jsx';

const Stack = createStackNavigator();

const signedInRoutes = [
  { name: 'Tabs', component: TabNavigator, options: { headerShown: false } },
  {
    name: 'Request',
    component: RequestScreen,
    options: { title: 'SSH login' },
    // Another request gets a screen of its own, and never takes over this one.
    getId: ({ params }) => params.id,
  },
  ...manageRoutes,
  ...accountRoutes,
];

const renderHeader = props => <Header {...props} />;

export default function RootNavigator() {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const signedIn = useSessionStore(session => session.token !== null);
  const [ready, setReady] = useState(false);

  const openRequest = useCallback(
    id => {
      dismissSheets();
      const shown = navigation.getCurrentRoute();
      // Results that were left on screen would otherwise pile up behind Done.
      if (shown.name === 'Request' && shown.params.id !== id) {
        navigation.goBack();
      }
      navigation.navigate('Request', { id, prompted: true });
    },
    [navigation],
  );

  useEffect(
    () =>
      ready && signedIn ? world.pushChannel.onOpen(openRequest) : undefined,
    [ready, signedIn, openRequest],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          header: renderHeader,
          headerMode: 'screen',
          cardStyle: styles.card,
        }}
      >
        {(signedIn ? signedInRoutes : signedOutRoutes).map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
        <Stack.Group navigationKey={signedIn ? 'signedIn' : 'signedOut'}>
          {anytimeRoutes.map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <IncomingRequest onReview={openRequest} />
      <SheetHost />
    </NavigationContainer>
  );
}

// A card without a bounded height would draw every row of a list at once.
const styles = StyleSheet.create({ card: { flex: 1 } });
