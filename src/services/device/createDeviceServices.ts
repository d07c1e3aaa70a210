import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../appServices';
import { deviceClock } from './clock';
import { createDeviceHaptics } from './haptics';
import { createDeviceNotifications } from './notifications';
import { deviceSharing } from './sharing';
import { createDeviceSound } from './sound';
import { deviceSystem } from './system';

export function createDeviceServices(): DeviceServices {
  return {
    clock: deviceClock,
    haptics: createDeviceHaptics(),
    notifications: createDeviceNotifications(),
    sharing: deviceSharing,
    sound: createDeviceSound(),
    storage: AsyncStorage,
    system: deviceSystem,
  };
}
