/** Neither system tells an app about its passkey prompt, so these read the signs of one. */

/** A connection that ended under its first write, which is the one that starts pairing. */
export type FirstWriteDrop = {
  heldMs: number;
  /** Android's dialog sends the app to the background. Its notification, and iOS's dialog, do not. */
  leftApp: boolean;
};

const TOO_QUICK_FOR_A_PROMPT_MS = 1500;
// A phone gives up on a link that has faded within 6 s, and on a passkey after 30 s.
const LONGER_THAN_A_FADE_MS = 7000;
const UNANSWERED_PROMPT_MS = 25_000;

/** For a phone that has not paired with the robot, and so is expected to prompt. */
export const mayHavePrompted = ({ heldMs, leftApp }: FirstWriteDrop): boolean =>
  leftApp || heldMs >= TOO_QUICK_FOR_A_PROMPT_MS;

const looksDeclined = ({ heldMs, leftApp }: FirstWriteDrop): boolean =>
  leftApp || heldMs >= LONGER_THAN_A_FADE_MS;

/**
 * For a phone that has paired, and so prompts only if the pairing was forgotten since. One drop
 * while the owner switches apps looks just like a declined dialog, so that takes two in a row.
 */
export function probablyPrompted(drop: FirstWriteDrop, previous?: FirstWriteDrop): boolean {
  const unanswered = !drop.leftApp && drop.heldMs >= UNANSWERED_PROMPT_MS;
  return unanswered || (!!previous && looksDeclined(previous) && looksDeclined(drop));
}
