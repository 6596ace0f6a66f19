import type { ReactElement } from 'react';
import Ionicons from 'react-native-vector-icons/Ionicons';
import { usePalette } from '../theme/usePalette';
import type { Tone } from './AppText';

type Props = { name: string; size?: number; tone?: Tone };

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
