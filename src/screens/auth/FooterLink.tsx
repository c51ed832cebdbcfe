import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useFormField } from '../../components/form/useFormField';
import { BAR_MAX_FONT_SCALE, minHeight } from '../../styles/metrics';

interface FooterLinkProps {
  prompt: string;
  label: string;
  /** Receives the value of the surrounding form's `email` field. */
  onPress(email: string): void;
}

/** The link between Sign in and Create account, at the end of the screen. */
export function FooterLink({
  prompt,
  label,
  onPress,
}: FooterLinkProps): ReactNode {
  const email = useFormField<string>('email').value;
  return (
    <AppPressable onPress={() => onPress(email)} style={styles.link}>
      <AppText
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {prompt}{' '}
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {label}
        </AppText>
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
