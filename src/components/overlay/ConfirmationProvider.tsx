import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { createRequiredContext } from '../../services/requiredContext';
import { Button } from '../Button';
import { Dialog } from './Dialog';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingRequest extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

/** Opens a dialog, and resolves to true if the user confirms. */
type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext');

export { useConfirmation };

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [pendingRequest, setPendingRequest] = useState<PendingRequest | null>(
    null,
  );
  const requestConfirmation = useCallback<RequestConfirmation>(
    request =>
      new Promise(resolve => setPendingRequest({ ...request, resolve })),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    pendingRequest?.resolve(isConfirmed);
    setPendingRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pendingRequest && (
        <Dialog
          title={pendingRequest.title}
          message={pendingRequest.message}
          onClose={() => answerRequest(false)}>
          <Button
            label={pendingRequest.confirmLabel}
            variant={pendingRequest.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={pendingRequest.cancelLabel ?? t('shared.cancel')}
            variant="text"
            onPress={() => answerRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
