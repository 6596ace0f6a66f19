/** A stand-in robot as the panel and scripts see it. */
import type { WifiCredentials } from '../../protocol/input';
import type { RobotStatus } from '../../protocol/records';
import type { Capabilities, Settings, Voice } from '../../protocol/settings';
import type { Ownership } from '../../protocol/sockets';
import type { Behaviour } from './Behaviour';
import type { Controls } from './controls';
import type { LoggedCommand, StandInRobot } from './StandInRobot';

export type RobotView = Controls &
  Pick<RobotStatus, 'firmwareVersion' | 'playback' | 'volume' | 'wakeTest'> &
  Pick<Behaviour, 'saying' | 'danceId'> & {
    serial: string;
    phase: Ownership['phase'];
    settings: Omit<Settings, 'volume' | 'speakerMode'>;
    speakerMode: boolean;
    voices: Voice[];
    languages: Capabilities['languages'];
    joined: WifiCredentials | null;
    commands: LoggedCommand[];
    bluetoothConnections: number;
    bluetoothRequests: string[];
  };

export function viewOf(robot: StandInRobot): RobotView {
  const { memory, behaviour } = robot;
  const { volume, speakerMode, ...settings } = memory.settings;
  return {
    serial: memory.serial,
    firmwareVersion: memory.firmwareVersion,
    phase: memory.ownership.phase,
    ...robot.controls,
    settings,
    volume,
    speakerMode,
    voices: robot.library.lists.voices,
    languages: robot.library.lists.languages,
    joined: robot.wifi.joined,
    playback: behaviour.playback,
    saying: behaviour.saying,
    danceId: behaviour.danceId,
    wakeTest: behaviour.wakeTest,
    commands: robot.commands.entries,
    bluetoothConnections: robot.sessions.size,
    bluetoothRequests: robot.bluetoothRequests.entries,
  };
}
