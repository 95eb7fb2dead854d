import { configure } from '@testing-library/react-native';
import { Text, View } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

// Runs the real SQLite adapter on its Node driver instead of the native module.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual(
    '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  ),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// React Native's mocks lack this method. Nothing is laid out, so every view is at the origin.
for (const Component of [Text, View]) {
  Object.assign(Component.prototype, {
    getBoundingClientRect: () => ({ top: 0, height: 0 }),
  });
}
