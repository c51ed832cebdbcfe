import { useNavigation } from '@react-navigation/native';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns a function that closes the screen and shows `message`. */
export function useCloseWithMessage(): (message: string) => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  return message => {
    // The user may have left during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showSnackbar(message);
  };
}
