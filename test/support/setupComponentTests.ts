import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native defines this at launch, with none of a browser's members. Jest's preset omits it.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

setUpTests();
