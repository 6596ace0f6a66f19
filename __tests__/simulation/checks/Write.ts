/** One change that an owner made to the account, and what was seen to become of it. */
import type { TaskName, TaskState } from '../../../src/account/tasks/types';
import type { Request } from '../world/Router';
import { ON, type Facts } from '../world/Store';

export type Write = {
  name: string;
  phone: string;
  /** Rises with each tap, on whichever phone. */
  order: number;
  kind: TaskName;
  /** Of its control, and of the fact that it changes. */
  key: string;
  /** What it makes of that fact. An update's is not known beforehand. */
  value?: string;
  /** The write to the same control that was still unsettled at this one's tap. */
  replaced?: Write;
  sent?: boolean;
  /** It has changed the database. */
  landed?: boolean;
  /** The backend has answered it with a success, and the phone has heard that. */
  accepted?: boolean;
  confirmed?: boolean;
  /** What the owner was last shown. It stands when they close the form. */
  told?: TaskState['phase'];
  /** The owner was told that it failed, or cancelled it. */
  writtenOff?: boolean;
};

export const isDestructive = ({ kind }: Write): boolean =>
  kind === 'unbind' || kind === 'deleteAccount';

export const holdsIn = (facts: Facts, { kind, key, value }: Write): boolean =>
  kind === 'update' ? !!facts[key] : facts[key] === value;

/** The fact that a request sets, if it is a write. */
export function factSetBy({ method, path, body }: Request): Pick<Write, 'key' | 'value'> | null {
  const [, root, id, part, accessoryId] = path.split('/');
  const { name, bodyColor } = (body ?? {}) as Record<string, string>;
  const value = method === 'PUT' ? ON : undefined;
  if (method === 'PATCH') {
    return { key: `${name ? 'rename' : 'color'}/${id}`, value: name ?? bodyColor };
  } else if (part === 'firmware') {
    return { key: `update/${id}` };
  } else if (part === 'accessories') {
    return { key: `fit/${id}/${accessoryId}`, value };
  } else if (root === 'accessories') {
    return { key: `own/${id}`, value };
  }
  return method === 'DELETE'
    ? { key: root === 'account' ? 'deleteAccount' : `unbind/${id}` }
    : null;
}
