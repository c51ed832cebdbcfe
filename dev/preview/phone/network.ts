import { switches } from '../previewSwitches';

/** Fails requests while `isOnline` is off, and follows the browser's state. */
export function installOfflineSwitch(): void {
  const sendRequest = XMLHttpRequest.prototype.send;
  XMLHttpRequest.prototype.send = function sendIfOnline(body) {
    if (switches.getValues().isOnline) {
      sendRequest.call(this, body);
    } else {
      this.dispatchEvent(new ProgressEvent('error'));
    }
  };

  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      switches.setValues({ isOnline: navigator.onLine }),
    );
  }
}
