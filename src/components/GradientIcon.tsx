import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../styles/metrics';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

interface GradientIconProps {
  icon: IconName;
  size: number;
}

export function GradientIcon({ icon, size }: GradientIconProps): ReactNode {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <GradientFill variant="brand" />
      <Icon name={icon} size={Math.round(size * 0.4)} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
