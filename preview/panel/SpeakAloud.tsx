/** Speaks the stand-in's lines in the browser's own voices. Those that need a service are not used. */
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { RobotView } from '../../standin/robot/view';
import { Switch } from './inputs';

const PITCHES = [1, 1.3, 0.7, 1.15, 0.85];

const localVoices = (): SpeechSynthesisVoice[] =>
  speechSynthesis.getVoices().filter(voice => voice.localService);

const plainTag = (tag: string): string => tag.toLowerCase().replace('_', '-');
const languageOf = (tag: string): string | undefined => plainTag(tag).split('-')[0];

/** Those of the tag's own region, or else any of its language. */
function voicesFor(voices: SpeechSynthesisVoice[], tag: string): SpeechSynthesisVoice[] {
  const exact = voices.filter(({ lang }) => plainTag(lang) === plainTag(tag));
  return exact.length > 0
    ? exact
    : voices.filter(({ lang }) => languageOf(lang) === languageOf(tag));
}

export function SpeakAloud({ robot }: { robot: RobotView }): ReactElement {
  const { serial, saying, settings } = robot;
  const [on, setOn] = useState(true);
  const [voices, setVoices] = useState(localVoices);

  useEffect(() => {
    const reread = (): void => setVoices(localVoices());
    speechSynthesis.addEventListener('voiceschanged', reread);
    return () => speechSynthesis.removeEventListener('voiceschanged', reread);
  }, []);

  const candidates = voicesFor(voices, saying?.language ?? settings.language);
  const speak = useEffectEvent((): void => {
    if (!saying || candidates.length === 0) {
      return;
    }
    // The pitch keeps the robot's voices apart where the browser has only one.
    const rank = Math.max(
      0,
      robot.voices.findIndex(voice => voice?.id === saying.voiceId),
    );
    const utterance = new SpeechSynthesisUtterance(saying.line);
    utterance.voice = candidates[rank % candidates.length] ?? null;
    utterance.lang = saying.language;
    utterance.pitch = PITCHES[rank % PITCHES.length] ?? 1;
    utterance.volume = settings.speechVolume / 100;
    speechSynthesis.speak(utterance);
  });

  const count = saying?.count;
  useEffect(() => {
    // A line that outlasts its caption may finish. A new one, or the switch, cuts it short.
    if (count || !on) {
      speechSynthesis.cancel();
    }
    if (count && on) {
      speak();
    }
  }, [on, serial, count]);

  const label = (
    <span data-testid="speak-aloud">
      Speak aloud
      {candidates.length === 0 && <small> (this browser has no voice for the language)</small>}
    </span>
  );
  return <Switch label={label} value={on} onChange={setOn} />;
}
