import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { sessionEnded, sessionStarted } from '../../store/sessionSlice';
import { readStoredSession } from '../../workflows/session/storedSession';

export function useSessionLifecycle(): void {
  const { secureStorage } = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    void readStoredSession(secureStorage).then(session =>
      dispatch(
        session
          ? sessionStarted({ user: session.user, origin: 'stored' })
          : sessionEnded(),
      ),
    );
  }, [secureStorage, dispatch]);
}
