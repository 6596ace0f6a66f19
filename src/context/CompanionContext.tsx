/** Starts the app's logic, and hands it to the screens. */
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Companion } from '../account/Companion';
import type { NotificationPort } from '../platform/notifications/NotificationPort';

const CompanionContext = createContext<Companion | null>(null);

type Props = { notifications: NotificationPort; children: ReactNode };

export function CompanionProvider({ notifications, children }: Props): ReactElement {
  const [companion, setCompanion] = useState<Companion | null>(null);
  useEffect(() => {
    const launched = new Companion(notifications);
    launched.launch();
    setCompanion(launched);
    return () => launched.shutDown();
  }, [notifications]);

  return <CompanionContext value={companion}>{companion && children}</CompanionContext>;
}

export function useCompanion(): Companion {
  const companion = useContext(CompanionContext);
  if (!companion) {
    throw new Error('useCompanion needs a CompanionProvider above it');
  }
  return companion;
}
