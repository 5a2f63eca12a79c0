import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsOperator } from '../queries/profile';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { BookingListScreen } from '../screens/bookings/BookingListScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { OperatorScreen } from '../screens/operator/OperatorScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const isOperator = useIsOperator();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Bookings" component={BookingListScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
      {isOperator && <Tabs.Screen name="Operator" component={OperatorScreen} />}
    </Tabs.Navigator>
  );
}
