import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import type { TabScreenProps } from '../../navigation/routes';
import { SignOutRow } from '../account/SignOutRow';
import { BackupRow } from '../backup/BackupRow';
import { PlanCard } from '../billing/PlanCard';
import { SecurityRow } from '../lock/SecurityRow';
import { RecentlyDeletedRow } from '../recentlyDeleted/RecentlyDeletedRow';
import { RemindersSection } from '../reminders/RemindersSection';
import { StatementRow } from '../statement/StatementRow';
import { AppearanceRow } from './AppearanceRow';
import { BusinessCard } from './BusinessCard';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TitleHeader title={t('settings.title')} />}>
      <BusinessCard onPress={() => navigation.navigate('BusinessProfile')} />
      <PlanCard />
      <RemindersSection />
      <RowGroup title={t('settings.records')}>
        <StatementRow />
        <BackupRow />
        <LinkRow
          icon="table"
          title={t('csv.title')}
          onPress={() => navigation.navigate('Spreadsheet')}
        />
        <RecentlyDeletedRow />
      </RowGroup>
      <RowGroup title={t('settings.app')}>
        <AppearanceRow />
        <SecurityRow />
        <LinkRow
          icon="comment-dots"
          title={t('account.feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <LinkRow
          icon="circle-info"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="user"
          title={t('account.title')}
          subtitle={t('settings.accountDetails')}
          onPress={() => navigation.navigate('Account')}
        />
        <SignOutRow />
      </RowGroup>
    </ScrollScreen>
  );
}
