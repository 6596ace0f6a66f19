/** Reads a robot's lists over Bluetooth, page by page. */
import { fetchCapabilities, type CapabilitiesPage } from '../../../protocol/capabilities';
import type { Capabilities } from '../../../protocol/settings';
import { ignore, Problem } from '../../utils/problem';
import { requestId } from '../requestId';
import type { Connection } from './Connection';

// Below this, two pages in the air would hold up an acknowledgement for too long.
const MIN_MTU_TO_READ_AHEAD = 100;

export function readCapabilities(
  connection: Connection,
  isWanted: () => boolean,
  onProgress: (share: number) => void,
): Promise<Capabilities> {
  const request = (page: number): Promise<CapabilitiesPage> =>
    connection.request({ type: 'capabilities', id: requestId(), page }, ['capabilities']);
  let pages = 0;
  let ahead: { page: number; reply: Promise<CapabilitiesPage> } | undefined;

  return fetchCapabilities(async page => {
    if (!isWanted()) {
      throw new Problem('cancelled');
    }
    const pending = ahead?.page === page ? ahead.reply : request(page);
    // A request takes about as long as a page, so the next is asked for while this one arrives.
    const readsAhead = page + 1 < pages && connection.mtu >= MIN_MTU_TO_READ_AHEAD;
    ahead = readsAhead ? { page: page + 1, reply: request(page + 1) } : undefined;
    ahead?.reply.catch(ignore);
    const reply = await pending;
    pages = reply.pages ?? 0;
    onProgress(page < pages ? (page + 1) / pages : 0);
    return reply;
  });
}
