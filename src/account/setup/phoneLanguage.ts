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
  await wait(clock, {
    signal: new AbortController().signal,
    watching: [capabilities.current, settings.view, connection, presence],
    until: () =>
      robot.link !== 'offline' && !!capabilities.current.value && !!settings.view.value.values,
  });
  const before = settings.view.value.values?.language;
  const language = robot.voices.suggest(phoneLocale);
  if (!language) {
    return [];
  }
  robot.voices.chooseLanguage(language.tag);
  return before ? [language.tag, before] : [language.tag];
}
