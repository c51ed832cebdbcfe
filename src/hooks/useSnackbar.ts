import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { snackbarShown } from '../store/snackbarSlice';

/** Returns a function that shows `message` in the snackbar. */
export function useSnackbar(): (message: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    message => void dispatch(snackbarShown({ message })),
    [dispatch],
  );
}
