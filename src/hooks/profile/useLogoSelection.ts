import pTimeout from 'p-timeout';
import { useRef, useState } from 'react';
import type { Logo } from '../../domain/businessProfile';
import { useServices } from '../../services/ServicesContext';
import { pickLogo } from '../../workflows/profile/pickLogo';

/** How long a save waits for a photo that is still being resized. */
const SAVE_WAIT_TIMEOUT_MS = 4000;

interface LogoSelection {
  logoId: string | null;
  /** The logo that `logoId` names, until it is stored. */
  newLogo?: Logo;
  /** The outcome of the last pick. After a failure the earlier logo stays. */
  status: 'ready' | 'pending' | 'failed';
}

export interface LogoSelector extends LogoSelection {
  selectLogo(): void;
  removeLogo(): void;
  /** Resolves once no pick is pending. A pick that takes too long has failed. */
  waitForSelection(): Promise<LogoSelection>;
}

/** The unsaved logo of the profile form. */
export function useLogoSelection(storedLogoId: string | null): LogoSelector {
  const services = useServices();
  const [selection, setSelection] = useState<LogoSelection>({
    logoId: storedLogoId,
    status: 'ready',
  });
  const latestChangeRef = useRef(Promise.resolve(selection));

  /** Applies the result of `change`, unless a later change has begun. */
  async function applyChange(change: Promise<LogoSelection>): Promise<void> {
    latestChangeRef.current = change;
    const result = await change;
    if (latestChangeRef.current === change) {
      setSelection(result);
    }
  }

  async function pickSelection(): Promise<LogoSelection> {
    setSelection({ ...selection, status: 'pending' });
    try {
      const newLogo = await pickLogo(services);
      return newLogo
        ? { logoId: newLogo.id, newLogo, status: 'ready' }
        : { ...selection, status: 'ready' };
    } catch {
      return { ...selection, status: 'failed' };
    }
  }

  return {
    ...selection,
    selectLogo: () => void applyChange(pickSelection()),
    removeLogo: () =>
      void applyChange(Promise.resolve({ logoId: null, status: 'ready' })),
    waitForSelection: () =>
      pTimeout(latestChangeRef.current, {
        milliseconds: SAVE_WAIT_TIMEOUT_MS,
        fallback: (): LogoSelection => ({ ...selection, status: 'failed' }),
      }),
  };
}
