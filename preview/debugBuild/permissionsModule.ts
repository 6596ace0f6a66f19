/**
 * Replaces the file in which react-native-permissions finds its native module. On the iOS
 * simulator the real one always says that Bluetooth is unavailable. Android keeps its own prompt.
 */
import { Platform, TurboModuleRegistry } from 'react-native';
import { usesStandIn } from './usesStandIn';

const native = TurboModuleRegistry.getEnforcing('RNPermissions');

// Bluetooth is the only permission that the Podfile sets up.
const granted = { value: async (): Promise<string> => 'granted' };

export default Platform.OS === 'ios' && usesStandIn
  ? Object.create(native, { check: granted, request: granted })
  : native;
