import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { GradientIcon } from '../components/GradientIcon';
import { Icon, type IconName } from '../components/Icon';
import { BAR_MAX_FONT_SCALE, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'house',
  Activity: 'list-ul',
  Insights: 'chart-simple',
  Settings: 'gear',
};

/** Four tabs around the Add button. A screen hides it with `tabBarStyle`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const focusedRoute = state.routes[state.index];
  const focusedOptions = focusedRoute && descriptors[focusedRoute.key]?.options;

  function selectTab(name: TabName): void {
    // `useScrollToTop` listens for a press on the focused tab.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  function renderTab(name: TabName): ReactNode {
    const isSelected = name === focusedRoute?.name;
    return (
      <AppPressable
        role="tab"
        aria-label={t(`shell.tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => selectTab(name)}
        style={styles.slot}>
        <Icon
          name={TAB_ICONS[name]}
          size={20}
          color={isSelected ? 'textPrimary' : 'controlOutline'}
        />
        <AppText
          variant="caption"
          weight={isSelected ? 'semiBold' : 'regular'}
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.label}>
          {t(`shell.tabs.${name}`)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <Animated.View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
        focusedOptions?.tabBarStyle,
      ]}>
      <View role="tablist" style={styles.tabPair}>
        {renderTab('Home')}
        {renderTab('Activity')}
      </View>
      <AppPressable
        aria-label={t('shell.addEntry')}
        onPress={() => navigation.navigate('AddEntry')}
        style={styles.slot}>
        <GradientIcon icon="plus" size={50} />
      </AppPressable>
      <View role="tablist" style={styles.tabPair}>
        {renderTab('Insights')}
        {renderTab('Settings')}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  tabPair: { flex: 2, flexDirection: 'row' },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { fontSize: 12 },
}));
