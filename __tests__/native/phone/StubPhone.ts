// Runs a bundle as a phone would, and touches it as an owner would. Any error is thrown at Node.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { name as appName } from '../../../app.json';
import { fabric, textIn, type ViewNode } from './fabric';
import { hermesContext } from './hermesContext';
import { nativeModules, type Handset } from './nativeModules';
import { networkModules } from './network';

const PATIENCE_MS = 60_000;
// Longer than the app's guard against double taps.
const BETWEEN_TAPS_MS = 700;
const LOG_LEVELS = { warning: 2, error: 3 };

/** Throws outside the bundle's own stack, where none of its handlers can catch the error. */
export function crash(error: unknown) {
  process.nextTick(() => {
    throw error;
  });
}

export class StubPhone {
  private readonly screen = fabric();

  constructor(bundle: string, handset: Handset, route: (url: string) => string | null) {
    const { global, run } = hermesContext();
    const emit = (event, payload) => global.__rctDeviceEventEmitter.emit(event, payload);
    Object.assign(global, {
      nativeModuleProxy: nativeModules(handset, networkModules(handset.platform, { emit, route })),
      nativeFabricUIManager: this.screen.uiManager,
      nativeLoggingHook: (message, level) => {
        if (level === LOG_LEVELS.error) {
          crash(new Error(`The app logged an error: ${message}`));
        } else if (level === LOG_LEVELS.warning) {
          console.log(`warning: ${message}`);
        }
      },
      __nativeComponentRegistry__hasComponent: () => true,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$registerCallableModule() {},
      RN$handleException: error => {
        crash(error);
        return true;
      },
    });
    run(readFileSync(bundle, 'utf8'), bundle);
    global.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
  }

  /** Waits for a view. Of several, the last is on the topmost screen. */
  find(testId: string | RegExp, text = ''): Promise<ViewNode> {
    return this.waitFor(`${testId} ${text}`.trim(), () =>
      this.matching(testId).findLast(node => textIn(node).includes(text)),
    );
  }

  async waitUntilGone(testId: string | RegExp) {
    await this.waitFor(`${testId} to go`, () => this.matching(testId).length === 0);
  }

  async tap(testId: string, text?: string) {
    await this.find(testId, text);
    await sleep(BETWEEN_TAPS_MS);
    const node = await this.find(testId, text);
    const touch = { identifier: 0, pageX: 1, pageY: 1, target: node.tag, timestamp: Date.now() };
    this.screen.send(node, 'topTouchStart', {
      ...touch,
      changedTouches: [touch],
      touches: [touch],
    });
    this.screen.send(node, 'topTouchEnd', { ...touch, changedTouches: [touch], touches: [] });
  }

  async type(testId: string, text: string) {
    const node = await this.find(testId);
    const eventCount = (node.props.mostRecentEventCount ?? 0) + 1;
    this.screen.send(node, 'topChange', { text, eventCount });
  }

  async waitFor<T>(what: string, look: () => T): Promise<NonNullable<Awaited<T>>> {
    const deadline = Date.now() + PATIENCE_MS;
    while (Date.now() < deadline) {
      const found = await look();
      if (found) {
        return found;
      }
      await sleep(50);
    }
    const shown = this.screen.views().filter(({ name }) => name === 'RCTText');
    throw new Error(`Waited in vain for ${what}. On screen: ${shown.map(textIn).join(' | ')}`);
  }

  private matching(testId: string | RegExp) {
    return this.screen
      .views()
      .filter(({ props }) =>
        typeof testId === 'string' ? props.testID === testId : testId.test(props.testID ?? ''),
      );
  }
}
