import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

setUpTests();

// TanStack Query notifies its observers from a timer, outside the test's act().
notifyManager.setNotifyFunction(notify => act(notify));

// The first render of a file also compiles React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });
