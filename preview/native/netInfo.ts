import { hasNetwork, watchNetwork } from './connectivity';

type Listener = (state: { isConnected: boolean }) => void;

export default {
  /** The real one sets up reachability checks here, which the preview has none of. */
  configure: (_options: object): void => {},

  /** Like the real one, it gives the current state first, and then each change. */
  addEventListener: (listener: Listener): (() => void) => {
    const first = setTimeout(() => listener({ isConnected: hasNetwork() }));
    const stop = watchNetwork(isConnected => listener({ isConnected }));
    return () => {
      clearTimeout(first);
      stop();
    };
  },
};
