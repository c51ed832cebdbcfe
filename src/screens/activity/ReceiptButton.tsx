import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  type ActivityEntry,
  getReceiptStatus,
  type ReceiptStatus,
} from '../../domain/activity/activityEntry';
import { minHeight } from '../../styles/metrics';
import type { ColorName } from '../../styles/themes';

/** Colour is not the only signal: the row shows "Draft" or the number too. */
const STATUS_STYLES: Record<
  ReceiptStatus,
  { icon: IconName; color: ColorName; backgroundColor: ColorName }
> = {
  none: {
    icon: 'receipt',
    color: 'textSecondary',
    backgroundColor: 'surfaceMuted',
  },
  draft: {
    icon: 'file-pen',
    color: 'warningText',
    backgroundColor: 'warningBackground',
  },
  issued: {
    icon: 'receipt',
    color: 'moneyInText',
    backgroundColor: 'moneyInBackground',
  },
};

/** Opens the sale's receipt, or the editor if it has none. */
export function ReceiptButton({ entry }: { entry: ActivityEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getReceiptStatus(entry);
  const routeName = status === 'none' ? 'ReceiptEditor' : 'ReceiptPreview';
  return (
    <IconButton
      {...STATUS_STYLES[status]}
      size={minHeight.chip}
      label={t(`activity.receiptButton.${status}`, { title: entry.title })}
      onPress={() => navigation.navigate(routeName, { entryId: entry.id })}
    />
  );
}
