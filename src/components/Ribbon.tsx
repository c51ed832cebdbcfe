import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../styles/ThemeContext';
import { GRADIENT_LOCATIONS } from '../styles/themes';

const OPACITIES = {
  strong: { light: 0.55, dark: 1 },
  faint: { light: 0.18, dark: 0.3 },
};

/** The curved band behind a signed-out screen. Render it before the content. */
export function Ribbon({
  variant,
}: {
  variant: keyof typeof OPACITIES;
}): ReactNode {
  const { headerGradient, isDark } = useTheme();
  const opacity = OPACITIES[variant][isDark ? 'dark' : 'light'];
  const gradientId = useId();
  const stops = GRADIENT_LOCATIONS.map((offset, index) => (
    <Stop key={offset} offset={offset} stopColor={headerGradient[index]} />
  ));
  return (
    <View aria-hidden style={[styles.ribbon, { opacity }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 600"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            {stops}
          </LinearGradient>
        </Defs>
        <Path
          d="M390 30C340 120 300 290 200 272S60 270 0 370V600C70 540 100 385 190 395S330 390 390 330Z"
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: { ...StyleSheet.absoluteFill, bottom: '29%', pointerEvents: 'none' },
});
