import type { Clock } from '../../../protocol/clock';
import type { RobotSession } from '../../robot/RobotSession';
import { wait } from '../../utils/waiting';

/**
 * Gives a new robot its closest language to the phone's. Its lists can take a while, so this goes
 * on after setup has closed. Resolves with the new language and the old, or none if it is kept.
 */
export async function applyPhoneLanguage(
  clock: Clock,
  robot: RobotSession | undefined,
  phoneLocale: string,
): Promise<string[]> {
  if (!robot) {
    return [];
  }
  const { capabilities, settings, connection, presence } = robot;
  const { signal } = new AbortController();
  const watching = [capabilities.current, settings.view, connection, presence];
  const current = (): string | null | undefined => settings.view.value.values?.language;
  await wait(clock, { signal, watching, until: () => current() !== undefined });
  const before = current();
  const until = (): boolean => robot.link !== 'offline' && !!capabilities.current.value;
  await wait(clock, { signal, watching, until });
  const language = robot.voices.suggest(phoneLocale);
  // Another phone may have chosen a language meanwhile.
  if (!language || current() !== before) {
    return [];
  }
  robot.voices.chooseLanguage(language.tag);
  return before ? [language.tag, before] : [language.tag];
}
