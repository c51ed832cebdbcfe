import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  shape?: 'circle' | 'square';
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconBadge({
  icon,
  size = 34,
  shape = 'circle',
  color = 'textPrimary',
  backgroundColor = 'surfaceMuted',
}: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
          backgroundColor: colors[backgroundColor],
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.42)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
