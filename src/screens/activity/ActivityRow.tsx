import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { shallowEqual } from 'react-redux';
import { EntryRow } from '../../components/list/EntryRow';
import type { ActivityEntry } from '../../domain/activity/activityEntry';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import { cleanSingleLineText } from '../../domain/userText';
import { createThemedStyles } from '../../styles/ThemeContext';
import { LogAgainSwipeable } from './LogAgainSwipeable';
import { ReceiptButton } from './ReceiptButton';

interface ActivityRowProps {
  entry: ActivityEntry;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle(entryId: string): void;
}

/**
 * Compares entries by value. Each write and each keystroke of a search reads
 * the list again, which makes new objects of rows that have not changed.
 */
export const ActivityRow = memo(ActivityRowContent, (previous, next) =>
  shallowEqual(flattenProps(previous), flattenProps(next)),
);

/** Leaves out `dayNetMinor`, which only the section header shows. */
function flattenProps({ entry, ...otherProps }: ActivityRowProps): object {
  const { receipt, ...fields } = entry;
  return { ...otherProps, ...fields, ...receipt, dayNetMinor: null };
}

function ActivityRowContent({
  entry,
  isSelecting,
  isSelected,
  onToggle,
}: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id: entryId, type, title, amountMinor } = entry;

  function toggleSelection(): void {
    onToggle(entryId);
  }

  function openEntry(): void {
    navigation.navigate('EditEntry', { entryId });
  }

  function logAgain(): void {
    navigation.navigate('AddEntry', { type, title, amountMinor });
  }

  const longPress = useLongPressGesture({
    testID: `longPress-${entryId}`,
    runOnJS: true,
    onActivate: toggleSelection,
  });
  const gestureActions = [
    {
      name: 'longpress',
      label: t('activity.selection.start'),
      onActivate: toggleSelection,
    },
    { name: 'logAgain', label: t('activity.logAgain'), onActivate: logAgain },
  ];

  return (
    <LogAgainSwipeable isEnabled={!isSelecting} onLogAgain={logAgain}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View style={isSelected ? styles.selected : styles.unselected}>
          <EntryRow
            entry={entry}
            subtitle={formatSubtitle(entry, t)}
            isChecked={isSelecting ? isSelected : undefined}
            button={
              type === 'in' && !isSelecting && <ReceiptButton entry={entry} />
            }
            accessibilityActions={isSelecting ? [] : gestureActions}
            onPress={isSelecting ? toggleSelection : openEntry}
          />
        </View>
      </GestureDetector>
    </LogAgainSwipeable>
  );
}

function formatSubtitle(
  { receipt, note }: ActivityEntry,
  t: TFunction,
): string {
  const receiptName =
    receipt &&
    (receipt.number === null
      ? t('activity.draft')
      : formatReceiptNumber(receipt.number));
  return cleanSingleLineText(
    [receiptName, receipt?.customerName ?? note].filter(Boolean).join(' · '),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unselected: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.infoBackground },
}));
