import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../../src/App.jsx';
import { startRuntime } from '../../src/runtime.js';
import usePreferencesStore from '../../src/stores/usePreferencesStore.js';
import NotificationTray from './NotificationTray.jsx';
import world from './world.js';
import './phone.css';

// As on a phone, a hidden tab then takes no keyboard focus.
enableScreens();

await startRuntime(world);

// The app server answers for the service on this page's own origin.
usePreferencesStore.setState(({ serviceAddress }) => ({
  serviceAddress: serviceAddress || window.location.origin,
}));

createRoot(document.getElementById('phone')).render(
  <>
    <NotificationTray tray={world.notifications} />
    <App world={world} />
  </>,
);
