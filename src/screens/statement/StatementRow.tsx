import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { Tag } from '../../components/Tag';
import { useIsPro } from '../../hooks/billing/useEntitlement';
import { useOpenStatement } from './useOpenStatement';

export function StatementRow(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const openStatement = useOpenStatement();
  return (
    <LinkRow
      icon="file-lines"
      title={t('statement.title')}
      onPress={() => openStatement()}>
      {!isPro && (
        <Tag
          label={t('billing.proTag')}
          color="inverseAccent"
          backgroundColor="inverseSurface"
        />
      )}
    </LinkRow>
  );
}
