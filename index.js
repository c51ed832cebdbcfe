// uuid needs crypto.getRandomValues, so the polyfill is imported first.
import 'react-native-get-random-values';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/native/registerApp';
import { readReleaseSettings } from './src/native/releaseSettings';
import { unavailableBilling } from './src/native/unavailableBilling';

registerApp(
  createNativeServices({
    ...readReleaseSettings(),
    billing: unavailableBilling,
  }),
);
