import { BackHandler } from 'react-native';
import { installBackHandler, pressBackButton } from '../../standIns/backButton';
import { getNavigationContainer } from './navigationContainer';

export function mapEscapeToBackButton(): void {
  installBackHandler();
  // React Navigation's web build does not listen to the back button.
  BackHandler.addEventListener('hardwareBackPress', () => {
    const container = getNavigationContainer();
    if (container?.canGoBack()) {
      container.goBack();
    }
    return true;
  });
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape') {
        pressBackButton();
      }
    },
    // A focused text input stops the event from bubbling.
    { capture: true },
  );
}
