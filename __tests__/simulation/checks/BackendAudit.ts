/** The backend's half of the account's four promises, judged by its answers and its database. */
import type { AccountState } from '../../../protocol/records';
import { ACCOUNT_DELETED, CLOSE_UNAUTHORIZED, type Peer } from '../../../protocol/sockets';
import type { Reply } from '../world/Router';
import { differences, factsOf, type Store } from '../world/Store';
import type { World } from '../world/World';
import { holdsIn, type Write } from './Write';

/** These say nothing of the write itself, so one copy can get them and another not. */
const NOT_ANSWERS = ['unauthorized', 'overtaken'];

/** All of a state that its revision stands for. */
export const contentOf = ({ devices, accessories }: AccountState): string =>
  JSON.stringify([
    devices.map(({ firmwareVersion, capabilitiesHash, update, firmwareJob: job, ...device }) => [
      [device.id, device.name, device.bodyColor, device.fittedAccessoryIds],
      [firmwareVersion, capabilitiesHash, update?.version, job?.id, job?.state, job?.progressPct],
    ]),
    accessories.map(({ id }) => id),
  ]);

export class BackendAudit {
  /** By revision. */
  readonly contents = new Map<number, string>();
  /** The phones whose session ended while the account stood. */
  readonly revoked = new Set<string>();
  private highest = 0;
  /** A write for each request that the backend is working on, the latest to arrive first. */
  private inside: Write[] = [];
  private readonly answers = new Map<string, string>();
  /** By phone: the latest tap that the backend has carried out. */
  private readonly latest = new Map<string, Write>();
  private statesSeen = 1;

  constructor(
    private readonly world: World,
    private readonly store: Store,
  ) {}

  crashed(): void {
    this.inside = [];
  }

  /** Returns what to call with the answer. */
  arrived(token: string, write?: Write, requestId: string = ''): (reply: Reply) => void {
    const statesBefore = this.store.history.length;
    if (write) {
      this.inside.unshift(write);
    }
    return reply => {
      const { status, data } = reply;
      if (write) {
        // Of several that could have made a change, it was the one that has now succeeded.
        this.inside.splice(this.inside.indexOf(write), 1);
        this.storeChanged(status === 200 ? write : undefined);
        this.checkAnswer(write, requestId, reply, statesBefore);
      }
      if (status === 401) {
        this.checkEnding(token, !!data.accountDeleted, 'a 401');
      }
      const account = data?.account ?? (data?.accessories && data);
      if (account) {
        this.checkState(account, statesBefore);
      }
    };
  }

  /** Watches what the backend says on one phone's live socket. */
  watch(token: string, peer: Peer): Peer {
    let lastPushed: string | undefined;
    return {
      send: json => {
        const { account } = json.includes('"account"') ? JSON.parse(json) : { account: null };
        if (account) {
          const content = this.checkState(account, this.store.history.length);
          if (content === lastPushed) {
            this.world.violate('revision', `the backend pushed ${token} a state with no change`);
          }
          lastPushed = content;
        }
        peer.send(json);
      },
      close: (code, reason) => {
        if (code === CLOSE_UNAUTHORIZED) {
          this.checkEnding(token, reason === ACCOUNT_DELETED, 'a closed socket');
        }
        peer.close(code, reason);
      },
    };
  }

  /** Finds the writes that the database's latest changes were the doing of. */
  storeChanged(likeliest?: Write): void {
    const { history } = this.store;
    this.store.look();
    for (; this.statesSeen < history.length; this.statesSeen += 1) {
      const after = history[this.statesSeen];
      for (const key of differences(history[this.statesSeen - 1], after)) {
        const write = [likeliest, ...this.inside].find(
          each => each?.key === key && holdsIn(after, each),
        );
        if (write) {
          this.checkLanding(write);
        }
      }
    }
  }

  private checkLanding(write: Write): void {
    const later = this.latest.get(write.phone);
    if (write.landed || write.accepted) {
      this.world.violate('repeat', `${write.name} was carried out twice`);
    } else if (write.writtenOff) {
      this.world.violate('order', `${write.name} landed after it was called failed or cancelled`);
    } else if (later && later.order > write.order) {
      this.world.violate('order', `${write.name} landed after the later ${later.name}`);
    }
    write.landed = true;
    this.latest.set(write.phone, write);
  }

  private checkAnswer(write: Write, id: string, { status, data }: Reply, since: number): void {
    const { world, store } = this;
    if (NOT_ANSWERS.includes(data?.code)) {
      if (data.code === 'overtaken') {
        world.count('late write refused');
      }
      return;
    }
    const answer = JSON.stringify(status === 200 ? data.result : data.code);
    const first = this.answers.get(id);
    this.answers.set(id, answer);
    if (first) {
      world.count('repeat answered');
    }
    if (first && first !== answer) {
      world.violate('repeat', `${write.name} was answered ${first}, and then ${answer}`);
    } else if (!first && write.accepted) {
      world.violate('repeat', `${write.name} was run again under another id`);
    } else if (status === 200 && !write.accepted) {
      write.accepted = true;
      if (!write.landed && !store.history.slice(since - 1).some(facts => holdsIn(facts, write))) {
        world.violate('B', `the backend accepted ${write.name}, and did not store it`);
      }
    }
  }

  private checkState(account: AccountState, since: number): string {
    const { world, store, contents } = this;
    const { revision } = account;
    const content = contentOf(account);
    const known = contents.get(revision);
    if (known === undefined) {
      const facts = factsOf(account);
      this.storeChanged();
      if (revision < this.highest) {
        world.violate('revision', 'the backend gave a new state a lower revision');
      } else if (store.history.slice(since - 1).every(held => differences(held, facts).length)) {
        world.violate('revision', `the backend gave out a state that it does not hold: ${content}`);
      }
      contents.set(revision, content);
      this.highest = revision;
    } else if (known !== content) {
      world.violate('revision', `the backend gave one revision to ${known} and ${content}`);
    }
    return content;
  }

  private checkEnding(token: string, saysDeleted: boolean, what: string): void {
    this.storeChanged();
    if (saysDeleted !== (this.store.isDeleted && !this.revoked.has(token))) {
      this.world.violate('ending', `${what} told ${token} that "deleted" is ${saysDeleted}`);
    }
  }
}
