import { createElement } from 'react';
import NewGroupButton from '../components/groups/NewGroupButton.jsx';
import RefreshLogsButton from '../components/logs/RefreshLogsButton.jsx';
import AddServerScreen from '../screens/AddServerScreen.jsx';
import DeleteDataScreen from '../screens/DeleteDataScreen.jsx';
import GroupScreen from '../screens/GroupScreen.jsx';
import LogsScreen from '../screens/LogsScreen.jsx';
import ServerScreen from '../screens/ServerScreen.jsx';
import ServersScreen from '../screens/ServersScreen.jsx';
import SettingsScreen from '../screens/SettingsScreen.jsx';

export const manageTabs = [
  {
    name: 'Servers',
    component: ServersScreen,
    icon: 'server-outline',
    options: { headerRight: () => createElement(NewGroupButton) },
  },
  {
    name: 'Logs',
    component: LogsScreen,
    icon: 'text-box-outline',
    options: { headerRight: () => createElement(RefreshLogsButton) },
  },
  { name: 'Settings', component: SettingsScreen, icon: 'cog-outline' },
];

export const manageRoutes = [
  {
    name: 'AddServer',
    component: AddServerScreen,
    options: { title: 'Add server' },
  },
  { name: 'Server', component: ServerScreen },
  { name: 'Group', component: GroupScreen },
  {
    name: 'DeleteData',
    component: DeleteDataScreen,
    options: { title: 'Delete my data' },
  },
];
