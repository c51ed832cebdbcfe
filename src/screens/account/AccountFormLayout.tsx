import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientIcon } from '../../components/GradientIcon';
import type { IconName } from '../../components/Icon';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { spacing } from '../../styles/metrics';

/** Below this width, the message moves under the icon. */
const MIN_MESSAGE_WIDTH = 180;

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
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollScreen
      header={<BackHeader title={title} />}
      actions={submitButton}
      contentStyle={styles.content}>
      <View style={styles.intro}>
        <GradientIcon icon={intro.icon} size={48} />
        <View
          style={[
            styles.message,
            { flexBasis: MIN_MESSAGE_WIDTH * fontScale },
          ]}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flexGrow: 1, maxWidth: '100%' },
});
