import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The native setting is a single flag, and requests overlap during screen transitions.
const activeRequests = new Set<symbol>();

export function keepScreenAwake(): () => void {
  const request = Symbol('keepScreenAwake');
  activeRequests.add(request);
  activateKeepAwake();

  return () => {
    activeRequests.delete(request);
    if (activeRequests.size === 0) {
      deactivateKeepAwake();
    }
  };
}
