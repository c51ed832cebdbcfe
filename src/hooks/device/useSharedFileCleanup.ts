import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Runs at launch, because a recipient may read a file long after sharing. */
export function useSharedFileCleanup(): void {
  const { sharing, crashReporter } = useServices();
  useEffect(() => {
    sharing.deleteSharedFiles().catch(crashReporter.reportError);
  }, [sharing, crashReporter]);
}
