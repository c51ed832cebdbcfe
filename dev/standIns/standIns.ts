import type { Services } from '../../src/services/Services';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from './crashReporter';
import {
  createFakeDatabaseService,
  type DatabaseOptions,
  type FakeDatabaseService,
} from './database';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeConnectivity,
  createFakeDeviceAuthentication,
  createFakeLocalization,
  type FakeAppLifecycle,
} from './device';
import {
  createFakeDocumentPicker,
  createFakePdfRenderer,
  createFakeSharing,
  createFakeViewCapture,
  type FakeDocumentPicker,
  type FakeSharing,
} from './documents';
import { createFakeFiles, type FakeFiles } from './files';
import {
  createFakeImagePicker,
  createFakeImageResizer,
  type FakeImagePicker,
} from './images';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './notifications';
import { createFakeSecureStorage, type ItemStore } from './secureStorage';
import type { SwitchStore } from './switches';

/** Every service but the accounts clients, which are real, and the views. */
export interface StandIns extends Omit<
  Services,
  'accountEvents' | 'accountsApi' | 'nativeViews'
> {
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  crashReporter: FakeCrashReporter;
  database: FakeDatabaseService;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  imagePicker: FakeImagePicker;
  notifications: FakeNotifications;
  sharing: FakeSharing;
}

interface StandInOptions extends DatabaseOptions {
  /** Holds the keystore's items and the fake store's entitlement. */
  itemStore: ItemStore;
}

export function createStandIns(
  switches: SwitchStore,
  options: StandInOptions,
): StandIns {
  const files = createFakeFiles(switches, options.byteStore);
  const secureStorage = createFakeSecureStorage(switches, options.itemStore);
  return {
    appLifecycle: createFakeAppLifecycle(switches),
    billing: createFakeBilling(secureStorage, switches),
    clock: createFakeClock(switches),
    connectivity: createFakeConnectivity(switches),
    crashReporter: createFakeCrashReporter(),
    database: createFakeDatabaseService(switches, files, options),
    deviceAuthentication: createFakeDeviceAuthentication(switches),
    documentPicker: createFakeDocumentPicker(switches, files),
    files,
    imagePicker: createFakeImagePicker(switches),
    imageResizer: createFakeImageResizer(switches, files),
    localization: createFakeLocalization(switches),
    notifications: createFakeNotifications(switches),
    pdfRenderer: createFakePdfRenderer(switches, files),
    secureStorage,
    sharing: createFakeSharing(switches, files),
    viewCapture: createFakeViewCapture(switches, files),
  };
}
