import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReplyNotices } from '../hooks/useReplyNotices';
import { ColonyScreen } from '../screens/colony/ColonyScreen';
import { FeelingsMapScreen } from '../screens/map/FeelingsMapScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { RollCallScreen } from '../screens/rollCall/RollCallScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function MemberTabs() {
  useReplyNotices();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Colony" component={ColonyScreen} />
      <Tabs.Screen name="Map" component={FeelingsMapScreen} />
      <Tabs.Screen name="RollCall" component={RollCallScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
