import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LogoTile } from '../../../components/LogoTile';
import type { RestorePreview } from '../../../domain/backup/backup';
import { spacing } from '../../../styles/metrics';
import { SummaryGroup } from '../SummaryGroup';
import { useInstantFormat } from '../useInstantFormat';

/** Equals the icon size of `Row`, so that the text of all rows aligns. */
const LOGO_SIZE = 34;

interface BackupFileGroupProps {
  preview: RestorePreview;
  title?: string;
}

/** The business, time and contents of a picked backup. */
export function BackupFileGroup({
  preview: { backup, exportedAt, fileName, logoUri },
  title,
}: BackupFileGroupProps): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const caption = exportedAt
    ? t('backup.preview.exportedAt', { instant: formatInstant(exportedAt) })
    : fileName;
  return (
    <SummaryGroup title={title} summary={backup}>
      <View style={styles.business}>
        <LogoTile uri={logoUri} size={LOGO_SIZE} fallbackIcon="store" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{backup.businessName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </View>
    </SummaryGroup>
  );
}

const styles = StyleSheet.create({
  business: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
