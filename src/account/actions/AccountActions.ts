/** Support requests, and deleting the account. */
import deepEqual from 'fast-deep-equal';
import type { SupportBody } from '../../../protocol/http';
import { randomHex } from '../../../protocol/keys';
import type { BackendConnection } from '../../api/BackendConnection';
import { deleteAccount, postSupport } from '../../api/routes';
import { Observable } from '../../utils/Observable';
import { codeOf, isUncertain } from '../../utils/problem';
import type { RobotSessions } from '../RobotSessions';
import type { ActionRunner } from './ActionRunner';
import { actionKey } from './types';
import { resetOverBluetooth } from './Unbinding';

export type SignInEnd = 'expired' | 'deleted';

type Ports = {
  backend: BackendConnection;
  sessions: RobotSessions;
  actions: ActionRunner;
  onEnded: (end: SignInEnd) => void;
};

export class AccountActions {
  /** Rises with each support request that is confirmed, wherever the owner then is. */
  readonly supportRequestsSent = new Observable(0);
  private unconfirmedRequest?: { body: SupportBody; requestId: string };
  /** Resolves true if the request to delete the account worked, or may have. */
  private deletion = Promise.resolve(false);
  private ending = false;

  constructor(private readonly ports: Ports) {}

  /** Sending the same text again reuses its id, so that it arrives once. */
  sendSupportRequest(body: SupportBody): void {
    const earlier = this.unconfirmedRequest;
    const requestId = earlier && deepEqual(earlier.body, body) ? earlier.requestId : randomHex(16);
    this.unconfirmedRequest = { body, requestId };
    const send = async (): Promise<void> => {
      await postSupport(this.ports.backend.call, { ...body, requestId });
      if (this.unconfirmedRequest?.requestId === requestId) {
        this.unconfirmedRequest = undefined;
        this.supportRequestsSent.set(this.supportRequestsSent.value + 1);
      }
    };
    this.ports.actions.run({
      key: actionKey('support'),
      label: { name: 'support' },
      route: 'backend',
      perform: send,
      askAgain: send,
    });
  }

  deleteAccount(): void {
    const send = async (): Promise<void> => {
      const earlier = this.deletion;
      const request = deleteAccount(this.ports.backend.call);
      this.deletion = request.then(
        () => true,
        // After a lost reply, a repeat that finds the session gone shows that the first worked.
        async error => isUncertain(error) || (codeOf(error) === 'unauthorized' && (await earlier)),
      );
      await request;
      await this.endSignIn();
    };
    this.ports.actions.run({
      key: actionKey('deleteAccount'),
      label: { name: 'deleteAccount' },
      route: 'backend',
      quiet: true,
      perform: send,
      askAgain: send,
    });
  }

  /** Deleting the account ends its session too, and that news can arrive before the reply. */
  async endSignIn(): Promise<void> {
    if (this.ending) {
      return;
    }
    this.ending = true;
    const deleted = await this.deletion;
    this.ports.actions.stop();
    if (deleted) {
      await Promise.all(this.ports.sessions.all.value.map(resetOverBluetooth));
    }
    this.ports.onEnded(deleted ? 'deleted' : 'expired');
  }
}
