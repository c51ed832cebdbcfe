import { createRoot } from 'react-dom/client';
import type { SqlJsStatic } from 'sql.js';
import { createPreviewControl } from './control';
import { panelElement } from './elements';
import { ControlPanel } from './panel/ControlPanel';
import { stubSetColorScheme } from './phone/colorScheme';
import { mapEscapeToBackButton } from './phone/escapeKey';
import { installFontScaling } from './phone/fontScaling';
import { installOfflineSwitch } from './phone/network';
import { installPressCancellation } from './phone/pressCancellation';
import { installWindowDimensions } from './phone/windowDimensions';
import { createPreviewServices } from './services/previewServices';

export function startPreview(sqlJs: SqlJsStatic): void {
  installFontScaling();
  installOfflineSwitch();
  installPressCancellation();
  installWindowDimensions();
  mapEscapeToBackButton();
  stubSetColorScheme();

  const control = createPreviewControl(createPreviewServices(sqlJs));
  window.salejot = control;
  createRoot(panelElement).render(<ControlPanel control={control} />);

  // With this fragment, a browser test seeds the phone and then launches.
  if (window.location.hash === '#manual-launch') {
    window.history.replaceState(null, '', '/');
  } else {
    control.launchApp();
  }
}
