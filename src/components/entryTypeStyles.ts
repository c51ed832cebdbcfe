import type { EntryType } from '../domain/entry';
import type { ColorName } from '../styles/themes';
import type { IconName } from './Icon';

interface EntryTypeStyle {
  fill: ColorName;
  amountColor: ColorName;
  badge: { icon: IconName; color: ColorName; backgroundColor: ColorName };
}

export const ENTRY_TYPE_STYLES: Record<EntryType, EntryTypeStyle> = {
  in: {
    fill: 'moneyInFill',
    amountColor: 'moneyInText',
    badge: {
      icon: 'arrow-down',
      color: 'moneyInText',
      backgroundColor: 'moneyInBackground',
    },
  },
  out: {
    fill: 'moneyOutFill',
    amountColor: 'textPrimary',
    badge: {
      icon: 'arrow-up',
      color: 'dangerText',
      backgroundColor: 'dangerBackground',
    },
  },
};
