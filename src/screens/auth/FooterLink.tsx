import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable, type PressHandler } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { minHeight } from '../../styles/metrics';

interface FooterLinkProps {
  prompt: string;
  label: string;
  onPress: PressHandler;
}

/** The link between Sign in and Create account, at the end of the screen. */
export function FooterLink({
  prompt,
  label,
  onPress,
}: FooterLinkProps): ReactNode {
  return (
    <AppPressable onPress={onPress} style={styles.link}>
      <AppText color="textSecondary" align="center">
        {prompt} <AppText variant="bodyStrong">{label}</AppText>
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: minHeight.touchTarget,
    marginTop: 'auto',
  },
});
