import { waitFor } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';

/** Waits until the app has shared this file and no other. */
export function expectSharedFile(
  { services }: RenderedApp,
  fileName: string,
  mimeType = 'application/pdf',
) {
  return waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName, mimeType },
    ]),
  );
}
