import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import type { StackScreenProps } from '../../navigation/routes';
import { LastImportGroup } from './LastImportGroup';

export function SpreadsheetScreen({
  navigation,
}: StackScreenProps<'Spreadsheet'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BackHeader title={t('csv.title')} />}>
      <AppText color="textSecondary">{t('csv.intro')}</AppText>
      <RowGroup footnote={t('csv.import.footnote')}>
        <LinkRow
          icon="file-export"
          title={t('csv.export.title')}
          subtitle={t('csv.export.subtitle')}
          onPress={() => navigation.navigate('CsvExport')}
        />
        <LinkRow
          icon="file-import"
          title={t('csv.import.title')}
          subtitle={t('csv.import.subtitle')}
          onPress={() => navigation.navigate('CsvImport')}
        />
      </RowGroup>
      <LastImportGroup />
    </ScrollScreen>
  );
}
