/** Checks what the owner has typed against the networks that the robot sees. It rewrites nothing. */
import type { Network } from '../../protocol/bluetooth';
import { wifiProblem, type WifiCredentials, type WifiProblem } from '../../protocol/input';

/** `typed` is false for a name picked from the list, which also says whether it is open. */
export type WifiDraft = { ssid: string; typed: boolean; password: string; open: boolean };

export const BLANK_DRAFT: WifiDraft = { ssid: '', typed: false, password: '', open: false };

export type DraftProblem = WifiProblem | 'network_secured';

export function checkDraft(
  { ssid, password, open }: WifiDraft,
  networks: Network[],
): { credentials: WifiCredentials; problem: DraftProblem | null } {
  const secured = networks.find(network => network.ssid === ssid)?.secured;
  const needsNone = open || (secured === false && password === '');
  const credentials = { ssid, password: needsNone ? null : password };
  return { credentials, problem: open && secured ? 'network_secured' : wifiProblem(credentials) };
}

export const hasEdgeSpace = (text: string): boolean => text !== text.trim();

/** Drops the differences that keyboards and eyes make: quotes, dashes, case, accents' form, spaces. */
const loosely = (ssid: string): string =>
  ssid
    .normalize('NFKC')
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[-‐–—]+/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** A network in range that the typed name was probably meant to be. */
export function nearMatch(typed: string, networks: Network[]): Network | undefined {
  return networks.some(({ ssid }) => ssid === typed)
    ? undefined
    : networks.find(({ ssid }) => loosely(ssid) === loosely(typed));
}
