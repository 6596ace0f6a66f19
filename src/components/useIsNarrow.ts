import { useWindowDimensions } from 'react-native';

/** True where the window, allowing for the text size, is narrower than `points`. */
export function useIsNarrow(points: number = 280): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < points;
}
