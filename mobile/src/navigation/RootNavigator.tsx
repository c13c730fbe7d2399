import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AboutScreen } from '../screens/about/AboutScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { ArticleScreen } from '../screens/basics/ArticleScreen';
import { BasicsScreen } from '../screens/basics/BasicsScreen';
import { ChargeSettingsScreen } from '../screens/charge-settings/ChargeSettingsScreen';
import { DayScreen } from '../screens/day/DayScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { IpoDetailScreen } from '../screens/ipo-detail/IpoDetailScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SellPartScreen } from '../screens/sell-part/SellPartScreen';
import { TradeEditorScreen } from '../screens/trade-editor/TradeEditorScreen';
import { TradebookImportScreen } from '../screens/tradebook-import/TradebookImportScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Not `presentation: 'modal'`, because an iOS modal covers the sheets and toasts at the app's root.
const FORM_SCREEN_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="IpoDetail" component={IpoDetailScreen} />
      <Stack.Screen
        name="TradeEditor"
        component={TradeEditorScreen}
        options={FORM_SCREEN_OPTIONS}
      />
      <Stack.Screen name="SellPart" component={SellPartScreen} options={FORM_SCREEN_OPTIONS} />
      <Stack.Screen name="Day" component={DayScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="TradebookImport" component={TradebookImportScreen} />
      <Stack.Screen name="ChargeSettings" component={ChargeSettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Basics" component={BasicsScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
