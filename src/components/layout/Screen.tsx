import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/ThemeContext';

export interface ScreenProps {
  backgroundColor?: 'background' | 'surface';
  children: ReactNode;
}

/** Fills the window and keeps its content below the status bar. */
export function Screen({
  backgroundColor = 'background',
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors[backgroundColor], paddingTop: insets.top },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
