import type { ComponentType } from 'react';

import type { Backend } from './backend/backend';
import type { Clock } from './device/clock';
import type { Haptics } from './device/haptics';
import type { Notifications } from './device/notifications';
import type { Sharing } from './device/sharing';
import type { Sound } from './device/sound';
import type { System } from './device/system';
import type { KeyValueStorage } from './storage/storedValue';

export interface TimePickerProps {
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

export interface DeviceServices {
  clock: Clock;
  haptics: Haptics;
  notifications: Notifications;
  sharing: Sharing;
  sound: Sound;
  storage: KeyValueStorage;
  system: System;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends DeviceServices {
  backend: Backend;
  /** The address of the link function, without a trailing slash. */
  linkBaseUrl: string;
  TimePicker: ComponentType<TimePickerProps>;
}
