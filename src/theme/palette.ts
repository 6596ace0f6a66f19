/** The app is near-monochrome: colour comes from the robot alone. */
import type { BodyColor } from '../../protocol/records';

export const LIGHT = {
  page: '#f9fafb',
  card: '#ffffff',
  well: '#f3f4f6',
  border: '#e5e7eb',
  outline: '#868d9a',
  text: '#111827',
  quiet: '#636a78',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  error: '#b91c1c',
  errorWell: '#fef2f2',
  success: '#0a7b0a',
  scrim: '#00000080',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: '#0a0a0b',
  card: '#1c1c1e',
  well: '#29292d',
  border: '#3f3f46',
  outline: '#7c7c87',
  text: '#f3f4f6',
  quiet: '#9ca3af',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  error: '#f87171',
  errorWell: '#450a0a',
  success: '#4ade80',
  scrim: '#000000b3',
};

const SHELLS: Record<BodyColor, string> = {
  c1: '#8ec9f7',
  c2: '#fb937e',
  c3: '#6edcb5',
  c4: '#e4e8ef',
};

export const GUTTER = 16;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 8;
export const TOUCH_SIZE = 44;
export const DIMMED = 0.45;

const UNKNOWN_SHELL = '#8b929e';

export const shellColor = (color: keyof typeof SHELLS | null): string =>
  color ? SHELLS[color] : UNKNOWN_SHELL;
