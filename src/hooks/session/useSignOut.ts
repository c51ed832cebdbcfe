import { useAppDispatch } from '../../store/hooks';
import { sessionEnded } from '../../store/sessionSlice';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    dispatch(sessionEnded());
  };
}
