import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { installBackHandler } from '../../standIns/backButton';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
installBackHandler();
configure({ asyncUtilTimeout: 15_000 });
