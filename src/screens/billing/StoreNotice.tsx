import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

const ICONS = {
  offline: 'wifi',
  failed: 'triangle-exclamation',
  unavailable: 'hourglass-half',
} as const;

/** Replaces the products, and says why there are none. */
export function StoreNotice({
  status,
}: {
  status: keyof typeof ICONS;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`billing.notices.${status}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.notice}>
      <IconBadge icon={ICONS[status]} size={44} backgroundColor="surface" />
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {t(`billing.notices.${status}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1, gap: 2 },
}));
