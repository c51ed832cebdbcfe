import type { ReactNode } from 'react';
import { useBusinessProfileQuery } from '../hooks/profile/useBusinessProfile';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { FeedbackScreen } from '../screens/account/FeedbackScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { SubscriptionScreen } from '../screens/billing/SubscriptionScreen';
import { CsvExportScreen } from '../screens/csv/CsvExportScreen';
import { CsvImportScreen } from '../screens/csv/CsvImportScreen';
import { SpreadsheetScreen } from '../screens/csv/SpreadsheetScreen';
import { AddEntryScreen } from '../screens/entry/AddEntryScreen';
import { EditEntryScreen } from '../screens/entry/EditEntryScreen';
import { TitleGroupsScreen } from '../screens/home/TitleGroupsScreen';
import { JournalErrorScreen } from '../screens/launch/JournalErrorScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { SecurityScreen } from '../screens/lock/SecurityScreen';
import { BusinessProfileScreen } from '../screens/profile/BusinessProfileScreen';
import { SetupScreen } from '../screens/profile/SetupScreen';
import { ReceiptEditorScreen } from '../screens/receipt/ReceiptEditorScreen';
import { ReceiptPreviewScreen } from '../screens/receipt/ReceiptPreviewScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { StatementExportScreen } from '../screens/statement/StatementExportScreen';
import { NavigationShell } from './NavigationShell';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useScreenOptions } from './useScreenOptions';

/** The screens of a signed-in owner: Setup until a profile exists. */
export function JournalNavigator(): ReactNode {
  const { data: profile, isError, refetch } = useBusinessProfileQuery();
  const pushOptions = useScreenOptions('default');
  const slideUpOptions = useScreenOptions('slide_from_bottom');

  if (profile === undefined) {
    return isError ? (
      <JournalErrorScreen cause="failed" onRetry={refetch} />
    ) : (
      <LaunchScreen />
    );
  }
  return (
    <NavigationShell currencyCode={profile?.currency}>
      <Stack.Navigator screenOptions={pushOptions}>
        {profile === null ? (
          <Stack.Screen name="Setup" component={SetupScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenOptions={slideUpOptions}>
              <Stack.Screen name="AddEntry" component={AddEntryScreen} />
              <Stack.Screen name="EditEntry" component={EditEntryScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
            <Stack.Screen name="TitleGroups" component={TitleGroupsScreen} />
            <Stack.Screen
              name="ReceiptEditor"
              component={ReceiptEditorScreen}
            />
            <Stack.Screen
              name="ReceiptPreview"
              component={ReceiptPreviewScreen}
            />
            <Stack.Screen
              name="StatementExport"
              component={StatementExportScreen}
            />
            <Stack.Screen
              name="BusinessProfile"
              component={BusinessProfileScreen}
            />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="Security" component={SecurityScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScreen}
            />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Spreadsheet" component={SpreadsheetScreen} />
            <Stack.Screen name="CsvExport" component={CsvExportScreen} />
            <Stack.Screen name="CsvImport" component={CsvImportScreen} />
            <Stack.Screen
              name="RecentlyDeleted"
              component={RecentlyDeletedScreen}
            />
          </>
        )}
        {/* The key closes Restore when it has completed Setup. */}
        <Stack.Screen
          name="Restore"
          navigationKey={profile === null ? 'setup' : 'journal'}
          component={RestoreScreen}
        />
      </Stack.Navigator>
    </NavigationShell>
  );
}
