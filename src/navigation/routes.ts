import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryFilter, EntryType, RecentTitle } from '../domain/entry';
import type { DateRange } from '../domain/localDate';

export type TabParamList = {
  Home: undefined;
  /** `filter` replaces the filters that Activity has. */
  Activity: { filter: EntryFilter } | undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  CreateAccount: { email?: string } | undefined;
  SignIn: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;

  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddEntry: Partial<RecentTitle> | undefined;
  EditEntry: { entryId: string };
  TitleGroups: { type: EntryType };

  /** Without `entryId`, saving logs a new sale. */
  ReceiptEditor: { entryId?: string } | undefined;
  ReceiptPreview: { entryId: string };
  Paywall:
    | { reason: 'upgrade' | 'receiptQuota' }
    | { reason: 'statement'; range?: DateRange };
  StatementExport: { range?: DateRange } | undefined;

  BusinessProfile: undefined;
  Subscription: undefined;
  Security: undefined;
  About: undefined;

  Account: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Feedback: undefined;

  Backup: undefined;
  Restore: undefined;
  Spreadsheet: undefined;
  CsvExport: undefined;
  CsvImport: undefined;
  RecentlyDeleted: undefined;
};

export type PaywallReason = StackParamList['Paywall']['reason'];

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` in every component.
    interface RootParamList extends StackParamList {}
  }
}
