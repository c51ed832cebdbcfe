import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../styles/metrics';

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginTop: spacing.sm },
});
