import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/layout/TitleHeader';
import type { DateRange } from '../../domain/localDate';
import { minHeight } from '../../styles/metrics';
import { useOpenStatement } from '../statement/useOpenStatement';

interface ActivityHeaderProps {
  /** The filtered dates, with which a statement starts. */
  range: DateRange | undefined;
}

export function ActivityHeader({ range }: ActivityHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStatement = useOpenStatement();
  return (
    <TitleHeader title={t('activity.title')}>
      <IconButton
        icon="file-export"
        label={t('activity.exportStatement')}
        size={minHeight.chip}
        onPress={() => openStatement(range)}
      />
      <Button
        size="small"
        icon="receipt"
        label={t('activity.newReceipt')}
        onPress={() => navigation.navigate('ReceiptEditor')}
      />
    </TitleHeader>
  );
}
