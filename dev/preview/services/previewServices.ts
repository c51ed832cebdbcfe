import { captureRef } from 'react-native-view-shot';
import type { SqlJsStatic } from 'sql.js';
import { createAccountEvents } from '../../../src/services/accounts/createAccountEvents';
import { createAccountsApi } from '../../../src/services/accounts/createAccountsApi';
import type { ViewCapture } from '../../../src/services/documents';
import type { Services } from '../../../src/services/Services';
import { toBytes } from '../../standIns/encoding';
import type { FakeFiles } from '../../standIns/files';
import type { ItemStore } from '../../standIns/secureStorage';
import { createStandIns, type StandIns } from '../../standIns/standIns';
import { switches } from '../previewSwitches';
import { DatePicker } from '../views/DatePicker';
import { Gradient } from '../views/Gradient';
import { InsetsProvider } from '../views/InsetsProvider';
import { createCanvasResizer } from './canvasResizer';
import { addDownloads } from './downloads';
import { createOpfsByteStore } from './opfsByteStore';
import { createFileDocumentPicker, createFileImagePicker } from './pickers';

const API_URL: string = import.meta.env.API_URL;

const LOCAL_STORAGE_ITEMS: ItemStore = {
  get: key => localStorage.getItem(`keystore.${key}`),
  set: (key, value) => localStorage.setItem(`keystore.${key}`, value),
  delete: key => localStorage.removeItem(`keystore.${key}`),
};

export type PreviewServices = Services & StandIns;

/** The shared stand-ins, with real work wherever a browser can do it. */
export function createPreviewServices(sqlJs: SqlJsStatic): PreviewServices {
  const standIns = createStandIns(switches, {
    sqlJs,
    byteStore: createOpfsByteStore(),
    itemStore: LOCAL_STORAGE_ITEMS,
    isAutosaveEnabled: true,
  });
  const { documentPicker, files, imagePicker, sharing } = standIns;

  return {
    ...standIns,
    accountEvents: createAccountEvents(API_URL),
    accountsApi: createAccountsApi(API_URL, {
      createFilePart: async ({ uri, name, type }) =>
        new File([await (await fetch(uri)).blob()], name, { type }),
    }),
    documentPicker: { ...documentPicker, ...createFileDocumentPicker(files) },
    files: {
      ...files,
      // A browser detects an image's format from its bytes, not from this type.
      getFileUri: async path =>
        `data:image/png;base64,${await files.readFile(path, 'base64')}`,
    },
    imagePicker: { ...imagePicker, ...createFileImagePicker() },
    imageResizer: createCanvasResizer(files),
    nativeViews: { DatePicker, Gradient, InsetsProvider },
    sharing: addDownloads(sharing, files),
    viewCapture: createViewCapture(files),
  };
}

function createViewCapture(files: FakeFiles): ViewCapture {
  return {
    async captureView(viewRef) {
      await switches.simulateOperation('render');
      const pngBase64 = await captureRef(viewRef, { result: 'base64' });
      return files.writeCacheFile('png', toBytes(pngBase64, 'base64'));
    },
  };
}
