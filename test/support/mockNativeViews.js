import { Dimensions, ScrollView } from 'react-native';

// Jest's default window is as wide as a tablet.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

// Animations follow a scroll offset through the native node, which the test renderer lacks.
ScrollView.prototype.getScrollableNode = () => Object.assign(new EventTarget(), { _nativeTag: 1 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Without measured sizes FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 92 }),
}));

// The library's scroll view needs a native view handle, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: jest.requireActual('@gorhom/bottom-sheet').default,
  BottomSheetScrollView: require('react-native').ScrollView,
}));
