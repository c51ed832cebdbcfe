import type { ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { useSwitch } from '../previewSwitches';

/** The object that `forwardRef` returns. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Makes text follow the `fontScale` switch. react-native-web has no scaling. */
export function installFontScaling(): void {
  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      return renderUnscaled(scaleProps(props, useSwitch('fontScale')), ref);
    };
  }
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
