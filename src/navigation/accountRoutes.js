import ChangePasswordScreen from '../screens/ChangePasswordScreen.jsx';
import DevicesScreen from '../screens/DevicesScreen.jsx';
import EmergencyKeysScreen from '../screens/EmergencyKeysScreen.jsx';
import ForgotPasswordScreen from '../screens/ForgotPasswordScreen.jsx';
import MailedCodeScreen from '../screens/MailedCodeScreen.jsx';
import OfflineCodeScreen from '../screens/OfflineCodeScreen.jsx';
import ResetPasswordScreen from '../screens/ResetPasswordScreen.jsx';
import SignInScreen from '../screens/SignInScreen.jsx';
import SignUpScreen from '../screens/SignUpScreen.jsx';

const route = (name, component, title, options) => ({
  name,
  component,
  options: { title, ...options },
});

export const signedOutRoutes = [
  route('SignIn', SignInScreen, 'Sign in', { headerShown: false }),
  route('SignUp', SignUpScreen, 'Create account'),
  route('MailedCode', MailedCodeScreen, 'Confirm it’s you'),
  route('ForgotPassword', ForgotPasswordScreen, 'Forgot password'),
  route('ResetPassword', ResetPasswordScreen, 'Reset password'),
];

export const accountRoutes = [
  route('Devices', DevicesScreen, 'Devices'),
  route('EmergencyKeys', EmergencyKeysScreen, 'Emergency keys'),
  route('ChangePassword', ChangePasswordScreen, 'Change password'),
];

export const anytimeRoutes = [
  route('OfflineCode', OfflineCodeScreen, 'Offline code'),
];
