/** Starts the app's logic, and hands it to the hooks in `state`. */
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppController } from '../account/AppController';
import type { NotificationPort } from '../platform/notifications/NotificationPort';

const ControllerContext = createContext<AppController | null>(null);

type Props = { notifications: NotificationPort; children: ReactNode };

export function ControllerProvider({ notifications, children }: Props): ReactElement {
  const [controller, setController] = useState<AppController | null>(null);
  useEffect(() => {
    const launched = new AppController(notifications);
    launched.launch();
    setController(launched);
    return () => launched.shutDown();
  }, [notifications]);

  return <ControllerContext value={controller}>{controller && children}</ControllerContext>;
}

export function useController(): AppController {
  const controller = useContext(ControllerContext);
  if (!controller) {
    throw new Error('useController needs a ControllerProvider above it');
  }
  return controller;
}
