import { Dimensions } from 'react-native';
import { phoneElement } from '../elements';
import { switches } from '../previewSwitches';

/** Makes `Dimensions` report the phone frame and the `fontScale` switch. */
export function installWindowDimensions(): void {
  // This listener is the first, so the app's listeners see its values.
  Dimensions.addEventListener('change', dimensions =>
    Object.assign(dimensions.window, {
      width: phoneElement.clientWidth,
      height: phoneElement.clientHeight,
      fontScale: switches.getValues().fontScale,
    }),
  );
  switches.subscribe(previousValues => {
    if (previousValues.fontScale !== switches.getValues().fontScale) {
      refreshDimensions();
    }
  });
  new ResizeObserver(refreshDimensions).observe(phoneElement);
  refreshDimensions();
}

function refreshDimensions(): void {
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
