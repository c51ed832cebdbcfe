import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { createLocale, type Locale } from '../../domain/locale';
import { createRequiredContext } from '../../services/requiredContext';
import { useServices } from '../../services/ServicesContext';

const [LocaleContext, useLocale] =
  createRequiredContext<Locale>('LocaleContext');

export { useLocale };

/** Builds the formatters once, because `Intl` objects are slow to create. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { localization } = useServices();
  const locale = useMemo(
    () => createLocale(localization.getDeviceLocale()),
    [localization],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
