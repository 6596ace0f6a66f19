/** What an owner sees of one setting's control. */
import type { ReportedSettings } from '../../../protocol/settings';
import type { Toast } from '../../../src/account/Toasts';
import type { SaveState } from '../../../src/robot/settings/SettingsSync';
import type { App } from '../world/App';
import type { Control } from './Tap';

export type SettingToast = Extract<Toast, { kind: 'setting' }>;
export type Shown = { values?: ReportedSettings | null; state?: SaveState; toast?: SettingToast };

export function readControl(app: App, deviceId: string, control: Control): Shown {
  const { values, states } = app.robot(deviceId)?.settings.view.value ?? {};
  const isVoice = control === 'voice';
  const toast = app.account.toasts.queue.value.find(
    (shown): shown is SettingToast =>
      shown.kind === 'setting' &&
      shown.deviceId === deviceId &&
      (shown.setting !== 'talkativeness') === isVoice,
  );
  const state = isVoice ? (states?.language ?? states?.voiceId) : states?.talkativeness;
  return { values, state, toast };
}
