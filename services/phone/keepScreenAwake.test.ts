import { keepScreenAwake } from './keepScreenAwake';

let mockIsAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => {
    mockIsAwake = true;
  },
  deactivateKeepAwake: () => {
    mockIsAwake = false;
  },
}));

test('keeps the screen awake until the request is released', () => {
  const release = keepScreenAwake();
  expect(mockIsAwake).toBe(true);
  release();
  expect(mockIsAwake).toBe(false);
});

test('releasing one request, even twice, does not release another', () => {
  const releaseFirst = keepScreenAwake();
  const releaseSecond = keepScreenAwake();
  releaseFirst();
  releaseFirst();
  expect(mockIsAwake).toBe(true);
  releaseSecond();
  expect(mockIsAwake).toBe(false);
});
