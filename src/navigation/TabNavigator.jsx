import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon.jsx';
import ApprovalsScreen from '../screens/ApprovalsScreen.jsx';
import Header from './Header.jsx';
import { manageTabs } from './manageRoutes.js';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    icon: 'shield-check-outline',
  },
  ...manageTabs,
];
const BAR_HEIGHT = 60;

function TabIcon({ name, focused }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.primary }]}>
      <Icon name={name} size={20} tone={focused ? 'onPrimary' : 'muted'} />
    </View>
  );
}

const tabOptions = ({ icon, options }) => ({
  header: props => <Header {...props} />,
  tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} />,
  ...options,
});

export default function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarIconStyle: styles.pill,
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
      }}
    >
      {TABS.map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={tabOptions(tab)}
        />
      ))}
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
  badge: { fontSize: 12, fontWeight: '700' },
});
