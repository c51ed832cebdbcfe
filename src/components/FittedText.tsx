import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { textVariants } from '../styles/typography';
import { AppText, type AppTextProps } from './AppText';

/** Upper bound of the mean character width of an amount, in em. */
const CHARACTER_WIDTH_EM = 0.6;
const MIN_FONT_SIZE = 11;

interface FittedTextProps extends Omit<AppTextProps, 'style'> {
  children: string;
}

/**
 * An amount that shrinks to its parent's width, then wraps. Unlike
 * `adjustsFontSizeToFit`, it needs no line limit and so never cuts a digit.
 */
export function FittedText({
  variant = 'body',
  children,
  ...textProps
}: FittedTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const { fontSize, lineHeight } = textVariants[variant];
  const fittingFontSize = Math.max(
    MIN_FONT_SIZE,
    width / (children.length * CHARACTER_WIDTH_EM),
  );
  const scale = Math.min(1, fittingFontSize / (fontSize * fontScale));

  return (
    <View
      style={styles.container}
      onLayout={event => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <AppText
        {...textProps}
        variant={variant}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
