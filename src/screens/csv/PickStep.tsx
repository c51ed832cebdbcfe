import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import { StateMessage } from '../../components/StateMessage';
import { type StepProps, StepScreen } from './StepScreen';

const TIPS = [
  { name: 'format', icon: 'file-csv' },
  { name: 'columns', icon: 'table-columns' },
  { name: 'direction', icon: 'plus-minus' },
] as const;

export function PickStep({ csvImport }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen
      csvImport={csvImport}
      actions={
        <Button
          icon="folder-open"
          label={t('shared.chooseFile')}
          onPress={csvImport.pickFile}
        />
      }>
      <Card>
        <StateMessage
          icon="file-import"
          title={t('csv.pick.title')}
          message={t('csv.pick.message')}
        />
      </Card>
      <RowGroup title={t('csv.pick.tipsTitle')}>
        {TIPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`csv.pick.tips.${name}.title`)}
            subtitle={t(`csv.pick.tips.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
    </StepScreen>
  );
}
