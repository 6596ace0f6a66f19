/** The faces, dances and accessories that the backend lists. */
import type { CatalogItem } from '../../protocol/records';
import type { BackendConnection } from '../api/BackendConnection';
import { getCatalog } from '../api/routes';
import { observableData } from '../utils/Observable';
import { ignore } from '../utils/problem';

export class Catalog {
  /** Null until the backend has answered. The bundled copy is listed until then. */
  readonly items = observableData<CatalogItem[] | null>(null);

  constructor(backend: BackendConnection) {
    backend.onEvent(({ type }) => {
      if (type === 'ready' || (type === 'pong' && !this.items.value)) {
        getCatalog(backend.call).then(items => this.items.set(items), ignore);
      }
    });
  }
}
