import { jest } from '@jest/globals';
import 'expo-router/testing-library';

// expo-router/testing-library installs a Reanimated mock that lacks `useReducedMotion` and resets shared
// values on every render. Reanimated's own JavaScript implementation runs under Jest.
jest.dontMock('react-native-reanimated');
