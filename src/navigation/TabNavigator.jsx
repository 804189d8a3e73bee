import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NewGroupButton from '../components/groups/NewGroupButton.jsx';
import Icon from '../components/Icon.jsx';
import RefreshLogsButton from '../components/logs/RefreshLogsButton.jsx';
import OfflineCodeButton from '../components/offline/OfflineCodeButton.jsx';
import ApprovalsScreen from '../screens/ApprovalsScreen.jsx';
import LogsScreen from '../screens/LogsScreen.jsx';
import ServersScreen from '../screens/ServersScreen.jsx';
import SettingsScreen from '../screens/SettingsScreen.jsx';
import useRequestsStore from '../stores/useRequestsStore.js';
import Header from './Header.jsx';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 60;

function TabIcon({ name, focused }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.primary }]}>
      <Icon name={name} size={20} tone={focused ? 'onPrimary' : 'muted'} />
    </View>
  );
}

const createTabOptions = (icon, headerButton) => ({
  header: props => <Header {...props} />,
  headerRight: () => headerButton,
  tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} />,
});

const createBadgeOptions = pendingCount => ({
  tabBarBadge: pendingCount,
  // VoiceOver reads only a tab's label, not its badge.
  tabBarAccessibilityLabel: Platform.select({
    ios: `Approvals, tab, ${pendingCount} waiting`,
  }),
});

export default function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pendingCount = useRequestsStore(({ waiting }) => waiting.length);
  return (
    <Tabs.Navigator
      screenOptions={{
        // Four scaled labels do not fit a narrow phone.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarIconStyle: styles.pill,
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
      }}
    >
      <Tabs.Screen
        name="Approvals"
        component={ApprovalsScreen}
        options={{
          ...createTabOptions('shield-check-outline', <OfflineCodeButton />),
          ...(pendingCount > 0 && createBadgeOptions(pendingCount)),
        }}
      />
      <Tabs.Screen
        name="Servers"
        component={ServersScreen}
        options={createTabOptions('server-outline', <NewGroupButton />)}
      />
      <Tabs.Screen
        name="Logs"
        component={LogsScreen}
        options={createTabOptions('text-box-outline', <RefreshLogsButton />)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('cog-outline')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 52,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    fontFamily: 'System',
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    marginTop: 3,
  },
  badge: { fontFamily: 'System', fontSize: 12, fontWeight: '700' },
});
