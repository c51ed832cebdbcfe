import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from '../../../components/AppPressable';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/list/Row';
import { RowGroup } from '../../../components/list/RowGroup';
import { StateMessage } from '../../../components/StateMessage';
import { RestoreLayout } from './RestoreLayout';

const TIPS = [
  { name: 'location', icon: 'cloud-arrow-down' },
  { name: 'fileName', icon: 'file-shield' },
  { name: 'preview', icon: 'eye' },
] as const;

export function PickStep({ onPick }: { onPick: PressHandler }): ReactNode {
  const { t } = useTranslation();
  const title = t('backup.pick.title');
  return (
    <RestoreLayout
      isCentered
      announcement={title}
      actions={
        <Button
          icon="folder-open"
          label={t('shared.chooseFile')}
          onPress={onPick}
        />
      }>
      <StateMessage
        icon="clock-rotate-left"
        title={title}
        message={t('backup.pick.message')}
      />
      <RowGroup>
        {TIPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`backup.pick.tips.${name}.title`)}
            subtitle={t(`backup.pick.tips.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
    </RestoreLayout>
  );
}
