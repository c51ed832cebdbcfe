import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';
import { AppText } from './AppText';
import { GradientIcon } from './GradientIcon';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'brand' | 'warning';
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** The centred icon and text of an empty, success or error state. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'brand',
  children,
}: StateMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {tone === 'brand' ? (
        <View style={styles.iconRing}>
          <GradientIcon icon={icon} size={68} />
        </View>
      ) : (
        <IconBadge
          icon={icon}
          size={80}
          color="warningText"
          backgroundColor="warningBackground"
        />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.md },
  iconRing: {
    padding: 14,
    borderRadius: radius.round,
    backgroundColor: colors.moneyInBackground,
  },
  text: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
}));
