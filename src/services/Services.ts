import type { AccountEvents } from './accounts/AccountEvents';
import type { AccountsApi } from './accounts/AccountsApi';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DatabaseService } from './database';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DeviceAuthentication,
  Localization,
} from './device';
import type {
  DocumentPicker,
  PdfRenderer,
  Sharing,
  ViewCapture,
} from './documents';
import type { ImagePicker, ImageResizer } from './images';
import type { NativeViews } from './nativeViews';
import type { Notifications } from './notifications';
import type { FileService, SecureStorage } from './storage';

/** Everything outside JavaScript. An entry point builds it for `App`. */
export interface Services {
  accountEvents: AccountEvents;
  accountsApi: AccountsApi;
  appLifecycle: AppLifecycle;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  database: DatabaseService;
  deviceAuthentication: DeviceAuthentication;
  documentPicker: DocumentPicker;
  files: FileService;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  localization: Localization;
  nativeViews: NativeViews;
  notifications: Notifications;
  pdfRenderer: PdfRenderer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  viewCapture: ViewCapture;
}
