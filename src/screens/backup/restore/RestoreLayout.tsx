import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../../components/layout/BackHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacing } from '../../../styles/metrics';

interface RestoreLayoutProps {
  /** Spoken by a screen reader when the step opens. */
  announcement: string;
  isCentered?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function RestoreLayout({
  announcement,
  isCentered = false,
  actions,
  children,
}: RestoreLayoutProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(announcement);
  return (
    <ScrollScreen
      header={<BackHeader title={t('backup.restore.title')} />}
      actions={actions}
      contentStyle={isCentered && styles.centered}>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center', gap: spacing.xl },
});
