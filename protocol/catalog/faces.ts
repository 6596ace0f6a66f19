/** The faces, as layers that move on their own. */
import { line, oval, solid, type Motion, type Shape } from './drawing';

export type FaceLayer = { shapes: Shape[]; motion?: Motion };
export type FaceArt = { id: string; name: string; layers: FaceLayer[] };

const CYAN = '#67e8f9';
const PINK = '#fb7faf';
const GOLD = '#fde047';
const RED = '#fb7a6b';
const GREEN = '#86efac';
const BLUE = '#7cb8ff';

const blink: Motion = { ms: 3200, scaleY: [...Array<number>(22).fill(1), 0.1, 1] };
const bob: Motion = { ms: 1100, y: [0, -4, 0] };
const glance: Motion = { ms: 3000, x: [0, -7, -7, 0, 7, 7, 0] };
const pulse: Motion = { ms: 900, scale: [1, 1.12, 1] };
const breathe: Motion = { ms: 3200, y: [0, 3, 0], scale: [1, 1.03, 1] };
const shiver: Motion = { ms: 360, x: [0, -1.5, 1.5, 0] };
const tilt: Motion = { ms: 2200, rotate: [0, -9, 0, 9, 0] };
const drip: Motion = { ms: 1500, y: [0, 6, 12], opacity: [0, 1, 0] };
const rise: Motion = { ms: 2000, y: [4, 0, -5], opacity: [0, 1, 0] };

type Eye = (x: number) => Shape;
const pill: Eye = x => solid(`M${x - 6} 40a6 6 0 0 1 12 0v9a6 6 0 0 1 -12 0z`, CYAN);
const dot: Eye = x => solid(oval(x, 45, 4.5), CYAN);
const ring: Eye = x => line(oval(x, 43, 8.5), CYAN);
const arch: Eye = x => line(`M${x - 8} 47q8 -14 16 0`, CYAN);
const shut: Eye = x => line(`M${x - 8} 45q8 9 16 0`, CYAN);
const dash: Eye = x => line(`M${x - 8} 45h16`, CYAN);
const lidded: Eye = x => solid(`M${x - 9} 42h18a9 9 0 0 1 -18 0z`, CYAN);
const cross: Eye = x => line(`M${x - 6} 38l12 12m0 -12l-12 12`, GREEN);
const block: Eye = x => solid(`M${x - 7} 36h14v14h-14z`, GREEN);
const heart: Eye = x => solid(`M${x} 54c-20 -13 -7 -26 0 -16c7 -10 20 3 0 16z`, PINK);
const star: Eye = x => solid(`M${x} 31l4 9 9 4 -9 4 -4 9 -4 -9 -9 -4 9 -4z`, GOLD);

const pair = (left: Eye, right: Eye = left): Shape[] => [left(34), right(66)];
const squeezed = [line('M27 37l13 7 -13 7M73 37l-13 7 13 7', CYAN)];
const cheeks = [solid(oval(22, 59, 6, 3.5) + oval(78, 59, 6, 3.5), PINK)];

const smile = line('M40 65q10 9 20 0', CYAN);
const grin = solid('M36 61h28a14 14 0 0 1 -28 0z', CYAN);
const frown = line('M40 71q10 -9 20 0', CYAN);
const flat = line('M43 68h14', CYAN);
const smirk = line('M43 69q11 2 17 -6', CYAN);
const gasp = line(oval(50, 70, 5, 6), CYAN);
const wobble = line('M35 69q5 -6 10 0t10 0t10 0', CYAN);

const layer = (motion: Motion, ...shapes: Shape[]): FaceLayer => ({ shapes, motion });
const still = (...shapes: Shape[]): FaceLayer => ({ shapes });
const face = (id: string, name: string, ...layers: FaceLayer[]): FaceArt => ({
  id,
  name,
  layers,
});

export const DEFAULT_FACE = face('happy', 'Happy', layer(blink, ...pair(pill)), still(smile));

// prettier-ignore
export const FACES: FaceArt[] = [
  DEFAULT_FACE,
  face('joyful', 'Joyful', layer(bob, ...pair(arch), grin)),
  face('wink', 'Wink', layer(tilt, ...pair(pill, arch), smirk)),
  face('love', 'In love', layer(pulse, ...pair(heart)), still(line(smile.d, PINK))),
  face('starry', 'Starry', layer(pulse, ...pair(star)), still(solid(grin.d, GOLD))),
  face('cool', 'Cool', layer(tilt, solid('M16 36h68v5l-4 2q-2 12 -14 12t-14 -12h-4q-2 12 -14 12t-14 -12l-4 -2z', BLUE), smirk)),
  face('curious', 'Curious', layer(glance, ...pair(dot, ring)), still(flat)),
  face('surprised', 'Surprised', layer(pulse, ...pair(ring), gasp)),
  face('sleepy', 'Sleepy', layer(breathe, ...pair(shut), solid(oval(50, 69, 4), CYAN)), layer(rise, line('M61 19h10l-10 11h10', BLUE))),
  face('calm', 'Calm', layer(breathe, ...pair(shut), smile)),
  face('laughing', 'Laughing', layer({ ms: 420, y: [0, -3, 0] }, ...squeezed, grin)),
  face('shy', 'Shy', layer(glance, ...pair(dot)), still(...cheeks, line('M45 65q5 5 10 0', CYAN))),
  face('cheeky', 'Cheeky', still(...pair(arch, pill), line('M37 63h26', CYAN)), layer(shiver, solid('M47 66h13v5a6.5 6.5 0 0 1 -13 0z', PINK))),
  face('thinking', 'Thinking', still(...pair(dash, pill), line('M44 70l13 -4', CYAN)), layer(rise, solid(oval(41, 22, 2.6) + oval(50, 22, 2.6) + oval(59, 22, 2.6), BLUE))),
  face('singing', 'Singing', layer(tilt, ...pair(arch), gasp), layer(rise, solid(`${oval(73, 71, 4)}M74.5 71v-15l9 3v4l-6.5 -2v10z`, GOLD))),
  face('sad', 'Sad', layer(breathe, line('M26 47l14 -6M74 47l-14 -6', CYAN), frown)),
  face('crying', 'Crying', still(...pair(dash), frown), layer(drip, solid('M29 51q9 13 0 13t0 -13zM71 51q9 13 0 13t0 -13z', BLUE))),
  face('grumpy', 'Grumpy', layer(shiver, solid('M24 36l20 9a10.5 10.5 0 0 1 -20 -9zM76 36l-20 9a10.5 10.5 0 0 0 20 -9z', RED), line(frown.d, RED))),
  face('dizzy', 'Dizzy', layer(tilt, ...pair(cross), line(wobble.d, GREEN))),
  face('nervous', 'Nervous', layer(shiver, ...pair(dot), wobble), layer(drip, solid('M77 24q9 13 0 13t0 -13z', BLUE))),
  face('bored', 'Bored', layer(glance, ...pair(lidded)), still(flat)),
  face('kitty', 'Kitty', layer(blink, ...pair(pill)), still(line('M38 63q6 8 12 0q6 8 12 0', CYAN), line('M14 57l9 2M17 68l8 -2M86 57l-9 2M83 68l-8 -2', PINK))),
  face('kiss', 'Kiss', still(...pair(shut), line('M46 60q11 3 1 7q10 4 -1 7', PINK)), layer(rise, solid('M72 75c-13 -9 -5 -17 0 -10c5 -7 13 1 0 10z', PINK))),
  face('retro', 'Retro', layer(blink, ...pair(block)), still(solid('M32 61h6v6h24v-6h6v12h-36z', GREEN))),
];

/** Shown on the robot while its mute key is down; it cannot be chosen. */
export const MUTED_FACE = face(
  'muted',
  'Microphone off',
  still(
    solid('M42 33a8 8 0 0 1 16 0v14a8 8 0 0 1 -16 0z', RED),
    line('M34 48a16 16 0 0 0 32 0M50 65v9M30 26l40 46', RED),
  ),
);

/** Stands for a face that the app has no drawing of. */
export const BLANK_FACE = face('blank', 'Unknown');

export const faceById = (id: string | undefined): FaceArt =>
  FACES.find(art => art.id === id) ?? DEFAULT_FACE;
