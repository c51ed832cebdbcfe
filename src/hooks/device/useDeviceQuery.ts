import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Reads a system setting, and again on each return to the foreground. */
export function useDeviceQuery<Data>(
  name: string,
  readSetting: () => Promise<Data>,
): UseQueryResult<Data> {
  const { appLifecycle } = useServices();
  const query = useQuery({ queryKey: ['device', name], queryFn: readSetting });
  const { refetch } = query;

  useEffect(
    () =>
      appLifecycle.onChange(state => {
        if (state === 'active') {
          void refetch();
        }
      }),
    [appLifecycle, refetch],
  );

  return query;
}
