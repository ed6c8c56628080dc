import { format } from 'node:util';

// It mocks gestures and Reanimated, so it must load before any test's own imports.
import 'expo-router/testing-library';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Reanimated's own mock leaves out this hook, which toasts call.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Collected, not thrown, because an error boundary or a `catch` would swallow a throw.
const complaints: string[] = [];
console.error = console.warn = (...parts) => complaints.push(format(...parts));

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
