/** The dances, each with the head movement that previews it. Chinese names are model-translated. */
import type { Motion, Names } from './drawing';

export type DanceArt = { id: string; names: Names; faceId: string; motion: Motion };

const dance = (id: string, en: string, zh: string, faceId: string, motion: Motion): DanceArt => ({
  id,
  names: { en, zh },
  faceId,
  motion,
});

export const DANCES: DanceArt[] = [
  dance('sway', 'Sway', '摇摆', 'calm', {
    ms: 1800,
    rotate: [0, -14, 0, 14, 0],
    x: [0, -4, 0, 4, 0],
  }),
  dance('bounce', 'Bounce', '蹦跳', 'joyful', {
    ms: 600,
    y: [0, -9, 0],
    scaleY: [0.95, 1.04, 0.95],
  }),
  dance('shimmy', 'Shimmy', '抖一抖', 'laughing', {
    ms: 400,
    x: [0, -4, 4, 0],
    rotate: [0, 4, -4, 0],
  }),
  dance('nod', 'Big nod', '点头', 'cool', { ms: 700, y: [0, 5, 0], scaleY: [1, 0.88, 1] }),
  dance('twirl', 'Twirl', '转圈', 'starry', { ms: 2200, rotate: [0, 0, 180, 360, 360] }),
  dance('slide', 'Side step', '滑步', 'wink', { ms: 1600, x: [0, -10, -10, 0, 10, 10, 0] }),
];
