import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/metrics';
import { ActionBar } from './ActionBar';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  actions?: ReactNode;
  actionBarColor?: ScreenProps['backgroundColor'];
  /** Height below the focused field that stays above the keyboard. */
  keyboardOffset?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen whose content scrolls and keeps the focused field in view. */
export function ScrollScreen({
  backgroundColor = 'background',
  header,
  actions,
  actionBarColor = backgroundColor,
  keyboardOffset = spacing.xl,
  contentStyle,
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const paddingBottom = actions ? spacing.md : spacing.xl + insets.bottom;

  return (
    <Screen backgroundColor={backgroundColor}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + keyboardOffset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom },
          contentStyle,
        ]}>
        {children}
      </KeyboardAwareScrollView>
      {actions && (
        <ActionBar
          backgroundColor={actionBarColor}
          isRaised={actionBarColor !== backgroundColor}
          onLayout={event =>
            setActionBarHeight(event.nativeEvent.layout.height)
          }>
          {actions}
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
