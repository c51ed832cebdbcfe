import pTimeout from 'p-timeout';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import type { CaptureImage } from '../../../workflows/receipt/shareReceipt';

const RENDER_TIMEOUT_MS = 5000;

interface ReceiptCapture {
  /** Changes after a failure, so that the view mounts and loads again. */
  viewKey: number;
  viewRef: RefObject<View | null>;
  onReadyChange(isReady: boolean): void;
  /** Waits until the view reports that it is ready, then captures it. */
  captureImage: CaptureImage;
}

export function useReceiptCapture(): ReceiptCapture {
  const { viewCapture } = useServices();
  const [viewKey, setViewKey] = useState(0);
  const viewRef = useRef<View>(null);
  const isReadyRef = useRef(false);
  const resolveReadyRef = useRef<() => void>(null);

  const onReadyChange = useCallback((isReady: boolean) => {
    isReadyRef.current = isReady;
    if (isReady) {
      resolveReadyRef.current?.();
    }
  }, []);

  async function waitUntilDrawn(): Promise<void> {
    if (!isReadyRef.current) {
      await new Promise<void>(resolve => {
        resolveReadyRef.current = resolve;
      });
    }
    // React's commit reaches the native views with the next frame.
    await new Promise(resolve => requestAnimationFrame(resolve));
  }

  async function captureImage(): Promise<string> {
    try {
      await pTimeout(waitUntilDrawn(), { milliseconds: RENDER_TIMEOUT_MS });
      return await viewCapture.captureView(viewRef);
    } catch (error) {
      setViewKey(key => key + 1);
      throw error;
    }
  }

  return { viewKey, viewRef, onReadyChange, captureImage };
}
