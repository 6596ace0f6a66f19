/** Promises 5 and 6, which fall due once traffic has stopped and a link is up. */
import type { Patch } from '../../../protocol/settings';
import type { Backend } from '../world/Backend';
import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import type { Ledger } from './Ledger';
import { readControl } from './screen';
import { agree, CONTROLS, valueOf } from './Tap';

/** `backend` is null when nobody can reach it. */
export function checkAtRest(
  world: World,
  ledger: Ledger,
  phones: Phone[],
  backend: Backend | null,
): void {
  const truth = ledger.history[ledger.revision];
  const compare = (holder: string, values: Patch | null | undefined): void => {
    for (const control of CONTROLS.filter(each => !agree(each, values, truth))) {
      const [held, real] = [values, truth].map(source => valueOf(control, source));
      world.violate(6, `${holder} ends with ${control} ${held}, and the robot with ${real}`);
    }
  };

  if (backend) {
    compare('the backend', backend.written.settings);
  }
  for (const { name, app, storage } of phones) {
    compare(`${name}'s screen`, app?.session.settings.view.value.values);
    compare(`${name}'s cache`, storage.robot?.snapshot);
    for (const tap of Object.values(app?.audit.newest ?? {})) {
      // Once a later change hides the value, only the robot can tell, and only until it restarts.
      const knowable =
        (tap.storedInBoot === ledger.boot && app?.session.link.value !== 'offline') ||
        (!ledger.forged && agree(tap.control, tap.patch, truth));
      if (
        app &&
        tap.storedInBoot !== undefined &&
        knowable &&
        readControl(app, tap.control).toast
      ) {
        world.violate(5, `${tap.name} was applied, and its error was never withdrawn`);
      }
    }
  }
}
