/** How catalogue pictures are described: SVG paths in a 100 × 100 box, and keyframes. */

/** Filled, or else drawn as a line. */
export type Shape = { d: string; color: string; filled: boolean };

export const LINE_WIDTH = 5;
export const SCREEN_COLOR = '#0b1220';

/** Evenly spaced keyframes. `x` and `y` are in hundredths of the picture, `rotate` in degrees. */
export type Motion = {
  ms: number;
  x?: number[];
  y?: number[];
  rotate?: number[];
  scale?: number[];
  scaleY?: number[];
  opacity?: number[];
};

export const line = (d: string, color: string): Shape => ({ d, color, filled: false });
export const solid = (d: string, color: string): Shape => ({ d, color, filled: true });

export const oval = (x: number, y: number, rx: number, ry: number = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

/** The SVG attributes that draw a shape. */
export function paintOf({ d, color, filled }: Shape, lineWidth: number = LINE_WIDTH) {
  return filled
    ? { d, fill: color }
    : ({
        d,
        fill: 'none',
        stroke: color,
        strokeWidth: lineWidth,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      } as const);
}
