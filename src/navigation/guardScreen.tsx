import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BrokenScreen } from '../screens/BrokenScreen';
import { recordError } from '../utils/errorLog';

type Props = { route: { name: string }; children: ReactElement };

/** A navigator's `screenLayout`. An exception while drawing then costs one screen, not the app. */
export const guardScreen = ({ route, children }: Props): ReactElement => (
  <ErrorBoundary FallbackComponent={BrokenScreen} onError={error => recordError(error, route.name)}>
    {children}
  </ErrorBoundary>
);
