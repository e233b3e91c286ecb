import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import TabBar from './components/TabBar';
import CompeteScreen from './screens/Compete/CompeteScreen';
import EarnScreen from './screens/Earn/EarnScreen';
import HomeScreen from './screens/Home/HomeScreen';
import MoreScreen from './screens/More/MoreScreen';
import { useUnreadTickets } from './screens/Support/useUnreadTickets';
import { useWalletCache } from './screens/Wallet/useWalletCache';
import WalletScreen from './screens/Wallet/WalletScreen';
import type { TabParams } from './types/navigation.types';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): React.ReactNode => (
  <TabBar {...props} />
);

const TabNavigator: React.FC = () => {
  useWalletCache();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Earn" component={EarnScreen} />
      <Tabs.Screen name="Compete" component={CompeteScreen} />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={{ tabBarBadge: useUnreadTickets() }}
      />
    </Tabs.Navigator>
  );
};

export default TabNavigator;
