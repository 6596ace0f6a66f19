/** Puts the fake radio where ble-plx looks for its native module. Import it before the app. */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { FakeBlePlx } from '../../standin/radio/FakeBlePlx';
import { phoneSettings, watchPhoneSettings } from '../phoneSettings';
import { socketAir } from './socketAir';

const radio = new FakeBlePlx({
  os: 'browser',
  air: socketAir(location.host),
  emit: (event, payload) => DeviceEventEmitter.emit(event, payload),
});
const followSwitch = (): void => radio.setPower(phoneSettings().bluetoothOn);
followSwitch();
watchPhoneSettings(followSwitch);

NativeModules.BlePlx = radio;
