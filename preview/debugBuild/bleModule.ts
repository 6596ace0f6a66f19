/** Replaces the file in which ble-plx finds its native module. See metro.config.js. */
import { DeviceEventEmitter, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { FakeBlePlx } from '../../standin/radio/FakeBlePlx';
import { socketAir } from '../native/socketAir';
import { usesStandIn } from './usesStandIn';

const DEMO_HOST = 'localhost:4780';

export const BleModule: unknown = usesStandIn
  ? new FakeBlePlx({
      os: Platform.OS === 'ios' ? 'ios' : 'android',
      air: socketAir(DEMO_HOST),
      emit: (event, payload) => DeviceEventEmitter.emit(event, payload),
    })
  : NativeModules.BlePlx;

export const EventEmitter = NativeEventEmitter;
