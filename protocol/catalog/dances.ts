/** The dances, each with the head movement that previews it. */
import type { Motion } from './drawing';

export type DanceArt = { id: string; name: string; faceId: string; motion: Motion };

const dance = (id: string, name: string, faceId: string, motion: Motion): DanceArt => ({
  id,
  name,
  faceId,
  motion,
});

export const DANCES: DanceArt[] = [
  dance('sway', 'Sway', 'calm', {
    ms: 1800,
    rotate: [0, -14, 0, 14, 0],
    x: [0, -4, 0, 4, 0],
  }),
  dance('bounce', 'Bounce', 'joyful', {
    ms: 600,
    y: [0, -9, 0],
    scaleY: [0.95, 1.04, 0.95],
  }),
  dance('shimmy', 'Shimmy', 'laughing', {
    ms: 400,
    x: [0, -4, 4, 0],
    rotate: [0, 4, -4, 0],
  }),
  dance('nod', 'Big nod', 'cool', { ms: 700, y: [0, 5, 0], scaleY: [1, 0.88, 1] }),
  dance('twirl', 'Twirl', 'starry', { ms: 2200, rotate: [0, 0, 180, 360, 360] }),
  dance('slide', 'Side step', 'wink', { ms: 1600, x: [0, -10, -10, 0, 10, 10, 0] }),
];
