/** Brings the logic's cells into React: each has a Recoil atom that mirrors it. */
import { atom, useRecoilValue, type RecoilState } from 'recoil';
import type { Cell } from '../utils/Cell';

const atoms = new WeakMap<object, unknown>();
let atomCount = 0;

function atomOf<T>(cell: Cell<T>): RecoilState<T> {
  if (!atoms.has(cell)) {
    atomCount += 1;
    const mirror = atom<T>({
      key: `cell/${atomCount}`,
      // Some cells hold live objects, which Recoil would otherwise freeze.
      dangerouslyAllowMutability: true,
      effects: [
        ({ setSelf }) => {
          setSelf(cell.value);
          return cell.watch(setSelf);
        },
      ],
    });
    atoms.set(cell, mirror);
  }
  return atoms.get(cell) as RecoilState<T>;
}

export function useCell<T>(cell: Cell<T>): T {
  return useRecoilValue(atomOf(cell));
}
