import { useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '../../navigation/routes';

type ReceiptScreenName = 'ReceiptEditor' | 'ReceiptPreview';
type Navigation = StackScreenProps<ReceiptScreenName>['navigation'];

interface ReceiptNavigation {
  /** If true, `openTarget` goes back and so closes the current screen. */
  isTargetPrevious(): boolean;
  openTarget(entryId: string): void;
}

/** Moves between the editor and the preview without stacking either twice. */
export function useReceiptNavigation(
  target: ReceiptScreenName,
): ReceiptNavigation {
  const navigation = useNavigation<Navigation>();

  function isTargetPrevious(): boolean {
    return navigation.getState().routes.at(-2)?.name === target;
  }

  function openTarget(entryId: string): void {
    // A screen still takes presses during its transition.
    if (!navigation.isFocused()) {
      return;
    }
    if (isTargetPrevious()) {
      navigation.goBack();
    } else {
      navigation.navigate(target, { entryId });
    }
  }

  return { isTargetPrevious, openTarget };
}
