import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

setUpTests();

// The first render of a file also compiles React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });
