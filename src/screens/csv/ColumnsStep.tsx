import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import {
  assignColumn,
  type EditableRole,
  findMissingRole,
} from '../../domain/csv/columnMapping';
import type { Sheet } from '../../domain/csv/sheet';
import type { ImportDraft } from '../../workflows/csv/importSteps';
import { ActionHint } from './ActionHint';
import { StepHeading } from './StepHeading';
import { type StepProps, StepScreen } from './StepScreen';
import { useColumnOptions, useUnusedColumnsText } from './useColumnOptions';

const ROLE_GROUPS = [
  { name: 'entry', roles: ['date', 'title', 'note'] },
  { name: 'single', roles: ['amount', 'type'] },
  { name: 'separate', roles: ['moneyIn', 'moneyOut'] },
] as const;

const NO_COLUMN = -1;

interface ColumnsStepProps extends StepProps {
  draft: ImportDraft;
}

export function ColumnsStep({ csvImport, draft }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, options } = draft;
  const [columnMapping, setColumnMapping] = useState(
    options.columnMapping ?? sheet.suggestion.columnMapping,
  );
  const missingRole = findMissingRole(columnMapping);
  const unusedColumnsText = useUnusedColumnsText(sheet, columnMapping);
  const hint = missingRole
    ? t(`csv.columns.missing.${missingRole}`)
    : unusedColumnsText;

  const actions = (
    <>
      {hint && <ActionHint>{hint}</ActionHint>}
      <Button
        label={t('csv.continue')}
        isDisabled={missingRole !== undefined}
        onPress={() => csvImport.submitOptions(draft, { columnMapping })}
      />
    </>
  );

  return (
    <StepScreen csvImport={csvImport} actions={actions}>
      <StepHeading
        title={t('csv.columns.title')}
        message={t('csv.columns.message')}
      />
      {ROLE_GROUPS.map(({ name, roles }) => (
        <RowGroup key={name} title={t(`csv.columns.groups.${name}`)}>
          {roles.map(role => (
            <ColumnPicker
              key={role}
              sheet={sheet}
              columnRole={role}
              columnIndex={columnMapping[role]}
              onChange={columnIndex =>
                setColumnMapping(assignColumn(columnMapping, role, columnIndex))
              }
            />
          ))}
        </RowGroup>
      ))}
    </StepScreen>
  );
}

interface ColumnPickerProps {
  sheet: Sheet;
  columnRole: EditableRole;
  columnIndex: number | undefined;
  onChange(columnIndex: number | undefined): void;
}

function ColumnPicker({
  sheet,
  columnRole,
  columnIndex = NO_COLUMN,
  onChange,
}: ColumnPickerProps): ReactNode {
  const { t } = useTranslation();
  const columnOptions = useColumnOptions(sheet);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`csv.columns.roles.${columnRole}`);
  const column = columnOptions.find(({ value }) => value === columnIndex);

  return (
    <>
      <LinkRow
        title={title}
        subtitle={column?.subtitle}
        value={column?.title ?? t('csv.columns.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[
            ...columnOptions,
            { value: NO_COLUMN, title: t('csv.columns.none') },
          ]}
          selectedValue={columnIndex}
          onSelect={selectedIndex => {
            onChange(selectedIndex === NO_COLUMN ? undefined : selectedIndex);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
