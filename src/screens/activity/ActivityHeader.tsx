import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/layout/TitleHeader';
import type { DateRange } from '../../domain/localDate';
import { minHeight } from '../../styles/metrics';
import { useOpenStatement } from '../statement/useOpenStatement';

/** In a narrower window the icon would push the button to a second line. */
const MIN_WIDTH_FOR_BUTTON_ICON = 340;

interface ActivityHeaderProps {
  /** The filtered dates, with which a statement starts. */
  range: DateRange | undefined;
}

export function ActivityHeader({ range }: ActivityHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStatement = useOpenStatement();
  const { width, fontScale } = useWindowDimensions();
  const isIconShown = width >= MIN_WIDTH_FOR_BUTTON_ICON * fontScale;
  return (
    <TitleHeader title={t('activity.title')}>
      <IconButton
        icon="file-lines"
        label={t('statement.title')}
        size={minHeight.chip}
        onPress={() => openStatement(range)}
      />
      <Button
        size="small"
        icon={isIconShown ? 'receipt' : undefined}
        label={t('activity.newReceipt')}
        onPress={() => navigation.navigate('ReceiptEditor')}
      />
    </TitleHeader>
  );
}
