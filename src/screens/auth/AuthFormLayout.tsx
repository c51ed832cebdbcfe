import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Ribbon } from '../../components/Ribbon';
import { Wordmark } from '../../components/Wordmark';
import { BAR_MAX_FONT_SCALE, minHeight, spacing } from '../../styles/metrics';

/** In a shorter window, the wordmark would push the button out of view. */
const WORDMARK_MIN_WINDOW_HEIGHT = 660;
/** Keeps the button below the last field above the keyboard. */
const KEYBOARD_OFFSET = minHeight.button + 2 * spacing.xl;

interface AuthFormLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthFormLayout({
  title,
  message,
  children,
}: AuthFormLayoutProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <ScrollScreen
      backgroundColor="surface"
      keyboardOffset={KEYBOARD_OFFSET}
      contentStyle={styles.content}
      header={
        <>
          <Ribbon variant="faint" />
          <BackHeader />
        </>
      }>
      {height >= WORDMARK_MIN_WINDOW_HEIGHT && (
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  wordmark: { marginTop: spacing.xl, marginBottom: spacing.lg },
  text: { gap: spacing.xs, marginBottom: spacing.sm },
});
