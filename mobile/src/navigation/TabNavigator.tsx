import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { IpoListScreen } from '../screens/ipo-list/IpoListScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="IPOs" component={IpoListScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
