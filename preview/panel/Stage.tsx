/** The stand-in robot itself: its face, its speech, and the keys on its body. */
import type { ReactElement } from 'react';
import { DANCES } from '../../protocol/catalog/dances';
import { faceById, MUTED_FACE } from '../../protocol/catalog/faces';
import { RobotFigure } from '../../src/components/robot/RobotFigure';
import type { RobotView } from '../../standin/robot/view';
import { Switch } from './inputs';
import { SpeakAloud } from './SpeakAloud';
import type { RobotProps } from './useRobots';

function caption({
  powered,
  saying,
  micMuted,
  wakeTest,
  danceId,
  playback,
  phase,
  settings,
}: RobotView): string {
  const dance = DANCES.find(({ id }) => id === danceId);
  const captions: [unknown, string][] = [
    [!powered, 'Switched off.'],
    [saying, `${saying?.voice}: “${saying?.line}”`],
    [micMuted, 'Microphone off.'],
    [wakeTest?.outcome === 'listening', `Listening for “${settings.wakeWord}”…`],
    [dance, `Dancing: ${dance?.name}`],
    [playback.state === 'playing', `Playing ${playback.title}, by ${playback.artist}`],
    [phase === 'free', 'Ready to pair.'],
    [phase === 'claimed', 'Being set up…'],
  ];
  return captions.find(([applies]) => applies)?.[1] ?? `Waiting for “${settings.wakeWord}”.`;
}

export function Stage({ robot, standIns }: RobotProps): ReactElement {
  const { serial, settings, saying, micMuted, powered, batteryPct } = robot;
  const toBeat = settings.danceToMusic && robot.playback.state === 'playing';
  const dance = DANCES.find(({ id }) => id === (robot.danceId ?? (toBeat && 'bounce')));
  const face = micMuted
    ? MUTED_FACE
    : faceById(saying ? 'singing' : (dance?.faceId ?? settings.idleFaceId));
  const still = !powered || matchMedia('(prefers-reduced-motion: reduce)').matches;
  const stored = {
    Voice: robot.voices.find(voice => voice?.id === settings.voiceId)?.name ?? settings.voiceId,
    Language: settings.language,
    Talkativeness: settings.talkativeness,
    Firmware: robot.firmwareVersion,
    'Wi-Fi': (robot.wifiUp && robot.joined?.ssid) || 'none',
  };

  return (
    <section className="card stage" aria-label="The robot">
      <div className={powered ? undefined : 'off'}>
        <RobotFigure size={200} face={face} dance={dance?.motion} animated={!still} />
      </div>
      <div className="beside">
        <p className="speech" role="status" data-testid="robot-caption">
          {caption(robot)}
        </p>
        <div className="keys">
          <button
            aria-pressed={micMuted}
            onClick={() => standIns.adjust(serial, { micMuted: !micMuted })}
          >
            Mute key
          </button>
          <button onClick={() => standIns.post(`/${serial}/wake`)}>
            Say “{settings.wakeWord}”
          </button>
          <button onClick={() => standIns.post(`/${serial}/restart`)}>Restart</button>
          <button onClick={() => standIns.post(`/${serial}/reset`)}>Reset button</button>
        </div>
        <label className="field">
          <span className="battery">Battery {batteryPct}%</span>
          <input
            type="range"
            value={batteryPct}
            onChange={event => standIns.adjust(serial, { batteryPct: event.target.valueAsNumber })}
          />
        </label>
        <Switch
          label="Sun on the solar base"
          value={robot.charging === 'solar'}
          onChange={on => standIns.adjust(serial, { charging: on ? 'solar' : 'none' })}
        />
        <SpeakAloud robot={robot} />
      </div>
      <dl>
        {Object.entries(stored).map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{String(value)}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
