import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { FieldMessage } from '../../components/form/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { LogoTile } from '../../components/LogoTile';
import { Shimmer } from '../../components/Shimmer';
import { getLogoDataUri } from '../../domain/businessProfile';
import { useLogoFileUri } from '../../hooks/profile/useLogoFileUri';
import type { LogoSelector } from '../../hooks/profile/useLogoSelection';
import { radius, spacing } from '../../styles/metrics';

const TILE_SIZE = 72;

export function LogoField({ selector }: { selector: LogoSelector }): ReactNode {
  const { t } = useTranslation();
  const { logoId, newLogo, status, selectLogo, removeLogo } = selector;
  const { data: storedUri = null } = useLogoFileUri(newLogo ? null : logoId);
  const uri = newLogo ? getLogoDataUri(newLogo) : storedUri;
  const action = logoId === null ? 'add' : 'replace';
  const isPending = status === 'pending';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppPressable
          aria-label={t(`profile.logo.${action}`)}
          aria-busy={isPending}
          onPress={selectLogo}
          style={[styles.row, styles.fill]}>
          {isPending ? (
            <Shimmer
              width={TILE_SIZE}
              height={TILE_SIZE}
              borderRadius={radius.chip}
            />
          ) : (
            <LogoTile uri={uri} size={TILE_SIZE} fallbackIcon="image" />
          )}
          <View style={styles.fill}>
            <AppText variant="bodyStrong">
              {t(`profile.logo.${action}`)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(
                isPending
                  ? 'profile.logo.pending'
                  : `profile.logo.${action}Hint`,
              )}
            </AppText>
          </View>
        </AppPressable>
        {logoId !== null && (
          <IconButton
            icon="trash"
            label={t('profile.logo.remove')}
            color="textSecondary"
            onPress={removeLogo}
          />
        )}
      </View>
      {status === 'failed' && (
        <FieldMessage tone="warning" message={t('profile.logo.failed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
});
