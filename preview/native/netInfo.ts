import { hasNetwork, watchNetwork } from './connectivity';

const stateOf = (isConnected: boolean) => ({ isConnected, type: isConnected ? 'wifi' : 'none' });

type Listener = (state: ReturnType<typeof stateOf>) => void;

export default {
  /** The real one sets up reachability checks here, which the preview has none of. */
  configure: (_options: object): void => {},

  /** A browser misses no change, so there is nothing new to tell the listeners. */
  refresh: async () => stateOf(hasNetwork()),

  /** Like the real one, it gives the current state first, and then each change. */
  addEventListener: (listener: Listener): (() => void) => {
    const first = setTimeout(() => listener(stateOf(hasNetwork())));
    const stop = watchNetwork(isConnected => listener(stateOf(isConnected)));
    return () => {
      clearTimeout(first);
      stop();
    };
  },
};
