import type { IsoDate } from '@lotbook/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ArticleId =
  | 'priceBands'
  | 'lots'
  | 'investorCategories'
  | 'upiMandate'
  | 'allotment'
  | 'refunds'
  | 'listingDay'
  | 'gmp';

export type TabParamList = {
  IPOs: undefined;
  Calendar: undefined;
  Watchlist: undefined;
  /** Each new `importedAtMs` resets the journal to all time, so that the imported trades show. */
  Journal: { importedAtMs: number } | undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  IpoDetail: { ipoId: string };
  /** `tradeId` edits a trade. `ipoId` or `date` prefills a new one. */
  TradeEditor: { tradeId?: string; ipoId?: string; date?: IsoDate };
  SellPart: { tradeId: string };
  Day: { date: IsoDate };
  Export: undefined;
  TradebookImport: undefined;
  ChargeSettings: undefined;
  Backup: undefined;
  Basics: undefined;
  Article: { articleId: ArticleId };
  Disclaimer: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
