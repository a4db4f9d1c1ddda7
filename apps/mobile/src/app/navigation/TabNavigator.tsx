import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ArcadeScreen } from '../components/views/arcade/ArcadeScreen';
import { ConnectionsScreen } from '../components/views/connections/ConnectionsScreen';
import { HomeScreen } from '../components/views/exchange/HomeScreen';
import { PlacesScreen } from '../components/views/places/PlacesScreen';
import { ProfileScreen } from '../components/views/profile/ProfileScreen';
import type { TabParams } from './route-params';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Connections" component={ConnectionsScreen} />
      <Tabs.Screen name="Places" component={PlacesScreen} />
      <Tabs.Screen name="Arcade" component={ArcadeScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
