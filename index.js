import React from 'react';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import App from './src/App.jsx';
import registerBackgroundTask from './src/native/backgroundTask.js';
import cache from './src/native/cache.js';
import clipboard from './src/native/clipboard.js';
import connectivity from './src/native/connectivity.js';
import DatePicker from './src/native/DatePicker.jsx';
import deviceInfo from './src/native/deviceInfo.js';
import hmac from './src/native/hmac.js';
import notifications from './src/native/notifications.js';
import secureStore from './src/native/secureStore.js';
import systemSettings from './src/native/systemSettings.js';
import { startRuntime } from './src/runtime.js';
import { createApi } from './src/services/apiService.js';
import { createPushChannel } from './src/services/pushChannelService.js';
import { createSocket } from './src/services/socketService.js';

const socket = createSocket(WebSocket);

const world = {
  api: createApi(),
  socket,
  pushChannel: createPushChannel({ socket, notifications }),
  notifications,
  secureStore,
  cache,
  hmac,
  connectivity,
  clipboard,
  deviceInfo,
  datePicker: DatePicker,
  systemSettings,
};

const Root = () => React.createElement(App, { world });

AppRegistry.registerComponent(name, () => Root);
registerBackgroundTask(world, startRuntime);
