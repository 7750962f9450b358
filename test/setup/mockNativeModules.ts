import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// Reanimated's own mock lacks this hook. expo-router's test library installs the same module object.
Object.assign(require('react-native-reanimated/mock'), { useReducedMotion: () => false });

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () => require('../mocks/asyncStorage'));
jest.mock('@react-native-community/netinfo', () => require('../mocks/netInfo'));
jest.mock('@maplibre/maplibre-react-native', () => require('../mocks/mapLibre'));
jest.mock('@gorhom/bottom-sheet', () => require('../mocks/bottomSheet'));
jest.mock('expo-location', () => require('../mocks/location'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: { Light: 'light' }, impactAsync: jest.fn(async () => {}) }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('zustand', () => require('../mocks/zustand'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
