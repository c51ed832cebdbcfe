import { useNavigation } from '@react-navigation/native';
import type { DateRange } from '../../domain/localDate';
import { useIsPro } from '../../hooks/billing/useEntitlement';

/** Returns a function that opens Statement Export or, without Pro, the Paywall. */
export function useOpenStatement(): (range?: DateRange) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return range => {
    if (isPro) {
      navigation.navigate('StatementExport', { range });
    } else {
      navigation.navigate('Paywall', { reason: 'statement', range });
    }
  };
}
