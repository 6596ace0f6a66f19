export type LocalNotice = { deviceId: string; title: string; body: string };

export type NotificationPort = {
  /** Resolves true if notices may be shown. */
  requestPermission: () => Promise<boolean>;
  /** Shows the notice now. */
  schedule: (notice: LocalNotice) => Promise<void>;
  /** Removes the notices that are showing, since they name the account's robots. */
  clear: () => Promise<void>;
  /** Calls back with the robot of a notice that the owner taps. Returns how to stop. */
  onReceive: (listener: (deviceId: string) => void) => () => void;
};
