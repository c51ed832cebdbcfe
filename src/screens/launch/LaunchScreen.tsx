import type { ReactNode } from 'react';
import { AppMark } from '../../components/AppMark';
import { LoadingView } from '../../components/LoadingView';
import { createThemedStyles } from '../../styles/ThemeContext';

/** Continues the native launch screen until there is something to show. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <LoadingView style={styles.screen}>
      <AppMark size={96} />
    </LoadingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
