import type { ReactNode } from 'react';
import { Image } from 'react-native';

export interface ReceiptImageProps {
  dataUri: string;
  width: number;
  height: number;
  label: string;
  onLoad(dataUri: string): void;
}

export function ReceiptImage({
  dataUri,
  width,
  height,
  label,
  onLoad,
}: ReceiptImageProps): ReactNode {
  return (
    <Image
      aria-label={label}
      source={{ uri: dataUri }}
      resizeMode="contain"
      // Android fades an image in, and a capture would show it half transparent.
      fadeDuration={0}
      onLoad={() => onLoad(dataUri)}
      style={{ width, height }}
    />
  );
}
