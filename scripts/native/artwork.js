// The robot's head as filled paths, which SVG and Android's vector drawables both accept.
// The grid is an adaptive icon's: 108 units, of which launchers show the middle 72.
const circle = (x, y, r) =>
  `M${x - r},${y} a${r},${r} 0 1 0 ${2 * r},0 a${r},${r} 0 1 0 ${-2 * r},0 Z`;
const pill = (x, top, r, straight) =>
  `M${x - r},${top + r} a${r},${r} 0 0 1 ${2 * r},0 v${straight} a${r},${r} 0 0 1 ${-2 * r},0 Z`;

const EARS = [pill(28.5, 46, 4, 8), pill(79.5, 46, 4, 8)].join(' ');
const SHELL = circle(54, 54, 25);
const SCREEN = circle(54, 53, 18.5);
const SMILE =
  'M50.4,59.3 Q54,62.1 57.6,59.3 a1.1,1.1 0 0 1 1.35,1.74 Q54,64.9 49.05,61.04 a1.1,1.1 0 0 1 1.35,-1.74 Z';
const FACE = [pill(46.8, 45.5, 3, 4), pill(61.2, 45.5, 3, 4), SMILE].join(' ');

const BACKDROP = { fill: '#0f172a', path: 'M0,0 h108 v108 h-108 Z' };
const DISC = { fill: BACKDROP.fill, path: circle(54, 54, 36) };
const HEAD = [
  { fill: '#94a3b8', path: EARS },
  { fill: '#cbd5e1', path: SHELL },
  { fill: '#ffffff', path: circle(54, 52.8, 23.8) },
  { fill: '#020617', path: SCREEN },
  { fill: '#67e8f9', path: FACE },
];
// One colour, with the screen cut out, for places where Android tints the icon.
const STENCIL = [
  { fill: '#ffffff', path: [SHELL, SCREEN, FACE].join(' ') },
  { fill: '#ffffff', path: EARS },
];

module.exports = { BACKDROP, DISC, HEAD, STENCIL };
