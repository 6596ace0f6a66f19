/** Who may command the robot: tickets, the owner's key and the backend's `ownership`. */
import type { Ticket } from '../../protocol/bluetooth';
import { claimProof, ownerKey, phoneAnswer, sameSecret, ticketMac } from '../../protocol/keys';
import type { MemoryHost } from './memory';

export class OwnerAuth {
  constructor(private readonly robot: MemoryHost) {}

  /** `repeat` is the ticket that the robot already holds, shown again after a dropped connection. */
  checkTicket(ticket: Ticket): 'new' | 'repeat' | 'refused' {
    const { memory } = this.robot;
    const { binding, phase, ticketId } = memory.ownership;
    if (phase === 'claimed' && ticket.id === ticketId && sameSecret(ticket.mac, memory.ticketMac)) {
      return 'repeat';
    }
    const confirmedBinding = phase === 'claimed' ? binding - 1 : binding;
    const genuine = sameSecret(ticket.mac, ticketMac(memory, memory.nonce, ticket));
    return genuine && ticket.binding > confirmedBinding ? 'new' : 'refused';
  }

  proof(): string {
    const { memory } = this.robot;
    const { binding, ticketId } = memory.ownership;
    return claimProof(memory, { binding, id: ticketId ?? '' });
  }

  /** Returns the owner's key if this answer came from it. Only the current binding's key can. */
  unlock(challenge: string, answer: string): string | null {
    const { memory } = this.robot;
    const key = ownerKey(memory, memory.ownership.binding);
    if (memory.ownership.phase === 'free' || !sameSecret(answer, phoneAnswer(key, challenge))) {
      return null;
    }
    this.confirm();
    return key;
  }

  /** Applies the backend's `ownership`, and says whether the robot must now reset. */
  wasUnbound({ binding, bound }: { binding: number; bound: boolean }): boolean {
    const held = this.robot.memory.ownership;
    if (bound && binding === held.binding) {
      this.confirm();
      return false;
    }
    return held.phase !== 'free' && binding >= held.binding;
  }

  private confirm(): void {
    const { ownership } = this.robot.memory;
    if (ownership.phase === 'claimed') {
      this.robot.remember({ ownership: { ...ownership, phase: 'owned', ticketId: null } });
    }
  }
}
