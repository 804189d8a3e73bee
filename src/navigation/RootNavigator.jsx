import {
  NavigationContainer,
  useNavigationContainerRef,
  useTheme,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import IncomingRequest from '../components/requests/IncomingRequest.jsx';
import SheetHost from '../components/sheets/SheetHost.jsx';
import { world } from '../services/world.js';
import useSessionStore from '../stores/useSessionStore.js';
import { dismissSheets } from '../stores/useSheetStore.js';
import StackNavigator from './StackNavigator.jsx';

export default function RootNavigator() {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const isSignedIn = useSessionStore(session => session.token !== null);
  const [isReady, setIsReady] = useState(false);

  const openRequest = useCallback(
    id => {
      dismissSheets();
      Keyboard.dismiss();
      const currentRoute = navigation.getCurrentRoute();
      // Keeps result screens from accumulating on the stack.
      if (currentRoute.name === 'Request' && currentRoute.params.id !== id) {
        navigation.goBack();
      }
      navigation.navigate('Request', { id, prompted: true });
    },
    [navigation],
  );

  useEffect(
    () =>
      isReady && isSignedIn ? world.pushChannel.onOpen(openRequest) : undefined,
    [isReady, isSignedIn, openRequest],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <StackNavigator isSignedIn={isSignedIn} />
      </SheetHost>
      <IncomingRequest onReview={openRequest} />
    </NavigationContainer>
  );
}
