/** The lists of an account's robots, by the hash of their content, so that each is kept once. */
import { hashCapabilities } from '../../protocol/capabilities';
import { oneAtATime } from '../../protocol/oneAtATime';
import type { Capabilities } from '../../protocol/settings';
import type { BackendConnection } from '../api/BackendConnection';
import { getCapabilities } from '../api/routes';
import { Observable } from '../utils/Observable';
import { ignore } from '../utils/problem';

export type CapabilitiesByHash = Record<string, Capabilities>;

type Ports = {
  backend: BackendConnection;
  /** The backend serves only lists that one of the account's devices names. */
  isOnBackend: (hash: string) => boolean;
  save: (hash: string, lists: Capabilities) => void;
};

export class CapabilitiesStore {
  readonly byHash: Observable<CapabilitiesByHash>;
  private readonly downloading = new Set<string>();
  // On a weak link, several lists at once would all time out.
  private readonly downloadQueue = oneAtATime();

  constructor(
    private readonly ports: Ports,
    stored: CapabilitiesByHash,
  ) {
    this.byHash = new Observable(stored);
  }

  /** Keeps lists that came from a robot, and returns their hash. */
  add({ id: _id, ...lists }: Capabilities): string {
    const hash = hashCapabilities(lists);
    this.keep(hash, lists);
    return hash;
  }

  async downloadIfMissing(hash: string): Promise<void> {
    if (!this.downloading.has(hash)) {
      this.downloading.add(hash);
      await this.download(hash).catch(ignore);
      this.downloading.delete(hash);
    }
  }

  private async download(hash: string): Promise<void> {
    const { backend, isOnBackend } = this.ports;
    for (let failures = 0; !this.byHash.value[hash] && isOnBackend(hash); failures += 1) {
      await this.downloadQueue(() => getCapabilities(backend.call, hash)).then(
        lists => this.keep(hash, lists),
        () => backend.waitToRetry(failures),
      );
    }
  }

  private keep(hash: string, lists: Capabilities): void {
    if (!this.byHash.value[hash]) {
      this.ports.save(hash, lists);
      this.byHash.update({ [hash]: lists });
    }
  }
}
