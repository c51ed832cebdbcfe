import { createAccountEvents } from '../services/accounts/createAccountEvents';
import { createAccountsApi } from '../services/accounts/createAccountsApi';
import type { Billing } from '../services/billing';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { database } from './database';
import { deviceAuthentication } from './deviceAuthentication';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { localization } from './localization';
import { createNotifications } from './notifications';
import { pdfRenderer } from './pdfRenderer';
import type { AppSettings } from './releaseSettings';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';
import { nativeViews } from './views/nativeViews';

export function createNativeServices({
  apiUrl,
  sentryDsn,
  billing,
}: AppSettings & { billing: Billing }): Services {
  const crashReporter = createCrashReporter(sentryDsn);
  return {
    accountEvents: createAccountEvents(apiUrl),
    accountsApi: createAccountsApi(apiUrl),
    appLifecycle,
    billing,
    clock,
    connectivity: createConnectivity(),
    crashReporter,
    database,
    deviceAuthentication,
    documentPicker,
    files,
    imagePicker,
    imageResizer,
    localization,
    nativeViews,
    notifications: createNotifications(clock, crashReporter),
    pdfRenderer,
    secureStorage,
    sharing,
    viewCapture,
  };
}
