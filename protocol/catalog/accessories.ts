/** The magnetic accessories, drawn on the robot's own box. */
import type { AccessoryKind } from '../records';
import { line, oval, solid, type Shape } from './drawing';

export type AccessoryArt = { id: string; name: string; kind: AccessoryKind; shapes: Shape[] };

export const ACCESSORY_LINE_WIDTH = 1.8;

export const ACCESSORIES: AccessoryArt[] = [
  {
    id: 'top-hat',
    name: 'Top hat',
    kind: 'hat',
    shapes: [
      solid('M38 3q12 -3 24 0l-1 15h-22z', '#57534e'),
      solid('M38.7 13h22.6l-0.3 5h-22z', '#e11d48'),
      solid(oval(50, 19, 19, 2.6), '#57534e'),
    ],
  },
  {
    id: 'party-hat',
    name: 'Party hat',
    kind: 'hat',
    shapes: [
      solid('M50 3l11 17q-11 3 -22 0z', '#a78bfa'),
      line('M46 12l7 -2M43 17l13 -3', '#fde047'),
      solid(oval(50, 3, 2.6), '#f472b6'),
    ],
  },
  {
    id: 'round-glasses',
    name: 'Round glasses',
    kind: 'glasses',
    shapes: [
      line(
        `${oval(41, 44, 7.4)}${oval(59, 44, 7.4)}M48.5 43h3M33.5 43l-12 -2M66.5 43l12 -2`,
        '#f59e0b',
      ),
    ],
  },
  {
    id: 'bow-tie',
    name: 'Bow tie',
    kind: 'other',
    shapes: [
      solid('M50 80l-11 -5v10zM50 80l11 -5v10z', '#e11d48'),
      solid(oval(50, 80, 2.6), '#be123c'),
    ],
  },
  {
    id: 'sprout',
    name: 'Sprout',
    kind: 'other',
    shapes: [
      line('M68 22l4 -8', '#16a34a'),
      solid('M72 14q1 -9 11 -7q-2 9 -11 7zM72 14q-9 -1 -8 -10q9 2 8 10z', '#4ade80'),
    ],
  },
];

export const accessoryById = (id: string): AccessoryArt | undefined =>
  ACCESSORIES.find(art => art.id === id);
