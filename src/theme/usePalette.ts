import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';

/** Follows the system's light or dark setting. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** Builds a file's styles once for each palette, and returns the hook that picks between them. */
export function paletteStyles<T>(build: (palette: Palette) => T): () => T {
  const [light, dark] = [build(LIGHT), build(DARK)];
  return function useStyles(): T {
    return usePalette() === DARK ? dark : light;
  };
}
