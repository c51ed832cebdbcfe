import { useLocale } from './useLocale';

type CountOptions = { count: number; countText: string };

/** Returns a function that builds the i18next options of a plural string. */
export function useCountOptions(): (count: number) => CountOptions {
  const { formatCount } = useLocale();
  return count => ({ count, countText: formatCount(count) });
}
