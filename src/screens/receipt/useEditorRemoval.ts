import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackScreenProps } from '../../navigation/routes';

/** Once `isIssued`, removes the editor below the preview, so Back skips it. */
export function useEditorRemoval(isIssued: boolean): void {
  const navigation =
    useNavigation<StackScreenProps<'ReceiptPreview'>['navigation']>();
  const previewKey = useRoute().key;

  useEffect(() => {
    const state = navigation.getState();
    const previewIndex = state.routes.findIndex(
      ({ key }) => key === previewKey,
    );
    const previousRoute = state.routes[previewIndex - 1];
    if (isIssued && previousRoute?.name === 'ReceiptEditor') {
      const routes = state.routes.filter(route => route !== previousRoute);
      navigation.dispatch(
        CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
      );
    }
  }, [isIssued, navigation, previewKey]);
}
