/** The app alone, as `/app` serves it. */
import './native/installNetwork';
import './native/installRadio';
import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { MemoryNotifications } from './native/MemoryNotifications';
import { showSystemBanner } from './native/systemBanner';

const notifications = new MemoryNotifications();
notifications.scheduled.subscribe(notices =>
  notices
    .slice(-1)
    .forEach(notice =>
      showSystemBanner(`${notice.title}\n${notice.body}`, () => notifications.tap(notice)),
    ),
);

document.documentElement.lang = i18next.language;
createRoot(document.getElementById('app') as HTMLElement).render(
  <App notifications={notifications} />,
);
