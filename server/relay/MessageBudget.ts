import { systemClock } from '../../protocol/clock';
import { MAX_COMMANDS_IN_FLIGHT, MAX_SOCKET_MESSAGES_PER_SECOND } from '../config';

// A robot answers a command with an acknowledgement, and often a report.
const REPLIES_PER_REQUEST = 2;
const MAX_BUDGET = MAX_SOCKET_MESSAGES_PER_SECOND + REPLIES_PER_REQUEST * MAX_COMMANDS_IN_FLIGHT;

/** How many more messages a socket may send this second. Replies to the backend come on top. */
export class MessageBudget {
  private second = -1;
  private left = 0;

  /** Returns false if the message is one too many. */
  spend(): boolean {
    this.refill();
    this.left -= 1;
    return this.left >= 0;
  }

  allowReplies(): void {
    this.refill();
    this.left = Math.min(this.left + REPLIES_PER_REQUEST, MAX_BUDGET);
  }

  private refill(): void {
    const second = Math.floor(systemClock.now() / 1000);
    if (second !== this.second) {
      this.second = second;
      this.left = Math.max(this.left, MAX_SOCKET_MESSAGES_PER_SECOND);
    }
  }
}
