import { type ReactNode, useState, useTransition } from 'react';
import { FREE_ENTITLEMENT } from '../../../src/domain/entitlement';
import { writeStoredSession } from '../../../src/workflows/session/storedSession';
import { TEST_LOGIN } from '../../testLogin';
import type { PreviewControl } from '../control';
import type { PreviewSeed } from '../previewSeed';

export function DataActions({
  control,
}: {
  control: PreviewControl;
}): ReactNode {
  const { accountsApi, billing, secureStorage } = control.services;
  const [isBusy, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState('');

  async function signIn(): Promise<void> {
    await writeStoredSession(
      secureStorage,
      await accountsApi.logIn(TEST_LOGIN),
    );
  }

  async function loadJournal(seed: PreviewSeed): Promise<void> {
    await control.seedPhone(await accountsApi.logIn(TEST_LOGIN), seed);
  }

  function runAndRelaunch(action: () => Promise<void>): void {
    setErrorMessage('');
    startTransition(async () => {
      await action().catch(error => setErrorMessage(String(error)));
      control.launchApp();
    });
  }

  const actions = {
    'Load demo data': () => loadJournal({ hasDemoData: true }),
    'Load 100,000 entries': () => loadJournal({ generatedEntryCount: 100_000 }),
    'Use test login': signIn,
    'End subscription': () => billing.setEntitlement(FREE_ENTITLEMENT),
  };

  return (
    <section className="actions">
      {Object.entries(actions).map(([label, action]) => (
        <button
          key={label}
          disabled={isBusy}
          onClick={() => runAndRelaunch(action)}>
          {label}
        </button>
      ))}
      <p>
        Loading replaces the journal of the test login: {TEST_LOGIN.email},
        password {TEST_LOGIN.password}
      </p>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
