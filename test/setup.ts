import { notifyManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The sheet's scroll view needs a native view tag, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));

setUpTests();

// The default scheduler is a timer, which would fire after the test's act().
notifyManager.setScheduler(queueMicrotask);
