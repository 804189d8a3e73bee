import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import AddServerScreen from '../screens/AddServerScreen.jsx';
import ChangePasswordScreen from '../screens/ChangePasswordScreen.jsx';
import DeleteDataScreen from '../screens/DeleteDataScreen.jsx';
import DevicesScreen from '../screens/DevicesScreen.jsx';
import EmergencyKeysScreen from '../screens/EmergencyKeysScreen.jsx';
import ForgotPasswordScreen from '../screens/ForgotPasswordScreen.jsx';
import GroupScreen from '../screens/GroupScreen.jsx';
import MailedCodeScreen from '../screens/MailedCodeScreen.jsx';
import OfflineCodeScreen from '../screens/OfflineCodeScreen.jsx';
import RequestScreen from '../screens/RequestScreen.jsx';
import ResetPasswordScreen from '../screens/ResetPasswordScreen.jsx';
import ServerScreen from '../screens/ServerScreen.jsx';
import SignInScreen from '../screens/SignInScreen.jsx';
import SignUpScreen from '../screens/SignUpScreen.jsx';
import Header from './Header.jsx';
import TabNavigator from './TabNavigator.jsx';

const Stack = createStackNavigator();

const renderHeader = props => <Header {...props} />;

const signedInScreens = (
  <>
    <Stack.Screen
      name="Tabs"
      component={TabNavigator}
      options={{ headerShown: false }}
    />
    <Stack.Screen
      name="Request"
      component={RequestScreen}
      options={{ title: 'SSH login' }}
      // Each request gets its own screen, and never replaces another's params.
      getId={({ params }) => params.id}
    />
    <Stack.Screen
      name="AddServer"
      component={AddServerScreen}
      options={{ title: 'Add server' }}
    />
    <Stack.Screen name="Server" component={ServerScreen} />
    <Stack.Screen name="Group" component={GroupScreen} />
    <Stack.Screen
      name="Devices"
      component={DevicesScreen}
      options={{ title: 'Devices' }}
    />
    <Stack.Screen
      name="EmergencyKeys"
      component={EmergencyKeysScreen}
      options={{ title: 'Emergency keys' }}
    />
    <Stack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={{ title: 'Change password' }}
    />
    <Stack.Screen
      name="DeleteData"
      component={DeleteDataScreen}
      options={{ title: 'Delete my data' }}
    />
  </>
);

const signedOutScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ title: 'Sign in', headerShown: false }}
    />
    <Stack.Screen
      name="SignUp"
      component={SignUpScreen}
      options={{ title: 'Create account' }}
    />
    <Stack.Screen
      name="MailedCode"
      component={MailedCodeScreen}
      options={{ title: 'Confirm it’s you' }}
    />
    <Stack.Screen
      name="ForgotPassword"
      component={ForgotPasswordScreen}
      options={{ title: 'Forgot password' }}
    />
    <Stack.Screen
      name="ResetPassword"
      component={ResetPasswordScreen}
      options={{ title: 'Reset password' }}
    />
  </>
);

export default function StackNavigator({ isSignedIn }) {
  return (
    <Stack.Navigator
      screenOptions={{
        header: renderHeader,
        headerMode: 'screen',
        cardStyle: styles.card,
      }}
    >
      {isSignedIn ? signedInScreens : signedOutScreens}
      <Stack.Screen
        name="OfflineCode"
        component={OfflineCodeScreen}
        options={{ title: 'Offline code' }}
        navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}
      />
    </Stack.Navigator>
  );
}

// In a card without a bounded height, FlashList renders every row at once.
const styles = StyleSheet.create({ card: { flex: 1 } });
