import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LogoTile } from '../../components/LogoTile';
import { useBusinessProfile } from '../../hooks/profile/useBusinessProfile';
import { useLogoFileUri } from '../../hooks/profile/useLogoFileUri';
import { useSession } from '../../hooks/session/useSession';
import { spacing } from '../../styles/metrics';

export function BusinessCard({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { name, currency, logoId } = useBusinessProfile();
  const { user } = useSession();
  const { data: logoUri = null } = useLogoFileUri(logoId);

  return (
    <AppPressable
      aria-label={`${t('profile.title')}: ${name}`}
      onPress={onPress}>
      <Card style={styles.card}>
        <LogoTile uri={logoUri} size={48} fallbackIcon="store" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle">
            {[user.email, currency].join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-right" size={13} color="textSecondary" />
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
