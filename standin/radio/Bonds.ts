/** A phone's Bluetooth pairings, and the passkey prompt that makes them. */
import type { ChannelTerms } from './air';

export type PairingResult = 'paired' | 'refused' | 'dropped';

/** Bluetooth's security manager gives up on a passkey after this long. */
const PASSKEY_TIMEOUT_MS = 30_000;

const pause = (ms: number): Promise<void> => new Promise(resume => setTimeout(resume, ms));

export class Bonds {
  /** How long the person takes over the prompt. From 30 s on it lapses, and the link drops. */
  promptMs = 0;
  prompts = 0;
  /** Some Android phones drop the link after a failed pairing, before any error arrives. */
  dropsOnRefusal = false;
  /** Android may show only a notification, which leaves the app in the foreground. */
  promptsByNotification = false;
  /** At the edge of range: how many of the next connections drop at their first protected write. */
  firstWriteDrops = 0;
  /** How long the phone takes to notice such a drop. */
  supervisionTimeoutMs = 0;
  /** A dialog has opened over the app, or closed. */
  onPrompt?: (open: boolean) => void;
  /** By peripheral id: how often the robot had wiped its pairings when this one was made. */
  private readonly epochs = new Map<string, number>();

  constructor(private readonly os: 'ios' | 'android' | 'browser') {}

  /** The robot has wiped its half. iOS and Android 16 keep theirs until the person forgets it. */
  isStale(id: string, { bondEpoch }: ChannelTerms): boolean {
    return this.os !== 'browser' && (this.epochs.get(id) ?? bondEpoch) !== bondEpoch;
  }

  /** What the person does in the system's Bluetooth settings. */
  forgetAll(): void {
    this.epochs.clear();
  }

  async pair(id: string, robot: ChannelTerms, isOpen: () => boolean): Promise<PairingResult> {
    if (this.firstWriteDrops > 0) {
      this.firstWriteDrops -= 1;
      await pause(this.supervisionTimeoutMs);
      return 'dropped';
    }
    if (this.epochs.get(id) === robot.bondEpoch) {
      return 'paired';
    }
    if (this.isStale(id, robot)) {
      return 'dropped';
    }
    const answered = await this.prompt();
    if (!answered || !isOpen()) {
      return 'dropped';
    }
    if (robot.refusePairing) {
      return this.dropsOnRefusal ? 'dropped' : 'refused';
    }
    this.epochs.set(id, robot.bondEpoch);
    return 'paired';
  }

  /** Resolves false if nobody answers. */
  private async prompt(): Promise<boolean> {
    const { promptMs } = this;
    const onPrompt = this.promptsByNotification ? undefined : this.onPrompt;
    this.prompts += 1;
    onPrompt?.(true);
    if (promptMs > 0) {
      await pause(Math.min(promptMs, PASSKEY_TIMEOUT_MS));
    }
    // The app can hear the result before it hears that it is in the foreground again.
    setTimeout(() => onPrompt?.(false), 0);
    return promptMs < PASSKEY_TIMEOUT_MS;
  }
}
