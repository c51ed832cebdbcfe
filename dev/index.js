// uuid needs crypto.getRandomValues, so the polyfill is imported first.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';
import { createNativeServices } from '../src/native/createNativeServices';
import { registerApp } from '../src/native/registerApp';
import { secureStorage } from '../src/native/secureStorage';
import { createFakeBilling } from './fakeBilling';

// The Android emulator reaches the computer's loopback interface at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

registerApp(
  createNativeServices({
    apiUrl: Config.API_URL || `http://${DEVELOPMENT_HOST}:8000`,
    billing: createFakeBilling(secureStorage),
  }),
);
