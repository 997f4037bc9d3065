import { createElement } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SiteHeader } from '../components/sites/SiteHeader';
import { useOpenAlerts } from '../hooks/useOpenAlerts';
import { AlertsScreen } from '../screens/AlertsScreen';
import { ChartsScreen } from '../screens/ChartsScreen';
import { OverviewScreen } from '../screens/OverviewScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { InertWhenCovered } from './InertWhenCovered';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Overview', getComponent: () => OverviewScreen, icon: 'transit-connection-variant' },
  { name: 'Charts', getComponent: () => ChartsScreen, icon: 'chart-line' },
  { name: 'Reports', getComponent: () => ReportsScreen, icon: 'file-chart-outline' },
  { name: 'Alerts', getComponent: () => AlertsScreen, icon: 'bell-outline' },
];

export function SiteTabs({ route, navigation }) {
  const { siteId } = route.params;
  const unread = useOpenAlerts(siteId).filter(({ state }) => state === 'active').length;
  return (
    <SafeAreaView style={styles.site}>
      <SiteHeader siteId={siteId} onBack={() => navigation.popTo('Sites')} />
      <Tabs.Navigator
        screenLayout={({ children }) => <InertWhenCovered>{children}</InertWhenCovered>}
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <FloatingTabBar {...bar} />}
      >
        {TABS.map(({ name, getComponent, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ icon, unread: name === 'Alerts' ? unread : 0 }}
          >
            {/* As a real param of the tab, the id would appear twice in the web address. */}
            {(tab) =>
              createElement(getComponent(), { ...tab, route: { ...tab.route, params: { siteId } } })
            }
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ site: { flex: 1 } });
