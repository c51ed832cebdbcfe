import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientIcon } from '../../components/GradientIcon';
import type { IconName } from '../../components/Icon';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { spacing } from '../../styles/metrics';

interface AccountFormLayoutProps {
  title: string;
  intro: { icon: IconName; message: string };
  submitButton: ReactNode;
  children: ReactNode;
}

export function AccountFormLayout({
  title,
  intro,
  submitButton,
  children,
}: AccountFormLayoutProps): ReactNode {
  return (
    <ScrollScreen
      header={<BackHeader title={title} />}
      actions={submitButton}
      contentStyle={styles.content}>
      <View style={styles.intro}>
        <GradientIcon icon={intro.icon} size={48} />
        <View style={styles.message}>
          <AppText variant="label" weight="regular" color="textSecondary">
            {intro.message}
          </AppText>
        </View>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
