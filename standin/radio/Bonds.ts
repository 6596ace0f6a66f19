/** A phone's Bluetooth pairings, and the passkey prompt that makes them. */
import type { ChannelTerms } from './air';

export type PairingResult = 'paired' | 'refused' | 'dropped';

export class Bonds {
  /** How long the person takes over the prompt. */
  promptMs = 0;
  prompts = 0;
  /** Some Android phones drop the link after a failed pairing, before any error arrives. */
  dropsOnRefusal = false;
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
    if (this.epochs.get(id) === robot.bondEpoch) {
      return 'paired';
    }
    if (this.isStale(id, robot)) {
      return 'dropped';
    }
    this.prompts += 1;
    this.onPrompt?.(true);
    if (this.promptMs > 0) {
      await new Promise<void>(answer => setTimeout(answer, this.promptMs));
    }
    // The app can hear the result before it hears that it is in the foreground again.
    setTimeout(() => this.onPrompt?.(false), 0);
    if (!isOpen()) {
      return 'dropped';
    }
    if (robot.refusePairing) {
      return this.dropsOnRefusal ? 'dropped' : 'refused';
    }
    this.epochs.set(id, robot.bondEpoch);
    return 'paired';
  }
}
