import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { useIsNarrow } from './useIsNarrow';

type Props = ComponentProps<typeof Button> & { label: string; icon: string };

/** A banner's button: its label, or its icon where large text leaves no room for words. */
export function BannerButton({ label, icon, ...button }: Props): ReactElement {
  return useIsNarrow() ? (
    <Button kind="secondary" icon={icon} accessibilityLabel={label} {...button} />
  ) : (
    <Button kind="secondary" label={label} {...button} />
  );
}
