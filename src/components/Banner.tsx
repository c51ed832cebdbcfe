import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { minHeight, radius, spacing } from '../styles/metrics';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';
import type { PressHandler } from './AppPressable';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

export type BannerTone = 'info' | 'success' | 'warning' | 'danger';

const TONES: Record<
  BannerTone,
  { fill: ColorName; content: ColorName; defaultIcon: IconName }
> = {
  info: {
    fill: 'infoBackground',
    content: 'textPrimary',
    defaultIcon: 'circle-info',
  },
  success: {
    fill: 'moneyInBackground',
    content: 'moneyInText',
    defaultIcon: 'circle-check',
  },
  warning: {
    fill: 'warningBackground',
    content: 'warningText',
    defaultIcon: 'triangle-exclamation',
  },
  danger: {
    fill: 'dangerBackground',
    content: 'dangerText',
    defaultIcon: 'circle-exclamation',
  },
};

interface BannerProps {
  tone: BannerTone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler; isBusy?: boolean };
  onDismiss?: PressHandler;
}

export function Banner({
  tone,
  message,
  icon,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, content, defaultIcon } = TONES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.content}>
        <Icon name={icon ?? defaultIcon} color={content} />
        <AppText
          role="alert"
          variant="label"
          color={content}
          style={styles.message}>
          {message}
        </AppText>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton
              icon="xmark"
              label={t('shared.dismiss')}
              size={32}
              color={content}
              backgroundColor="transparent"
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {action && <Button size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: minHeight.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // With `flexGrow`, Yoga would always wrap the action onto a second line.
  message: { flexShrink: 1 },
  dismissButton: { marginLeft: 'auto' },
});
