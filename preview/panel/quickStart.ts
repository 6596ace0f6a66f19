/** Signs the framed phone in and pairs a robot, by working the app's own screens as an owner would. */
import { serialSuffix } from '../../protocol/bluetooth';
import type { RobotView } from '../../standin/robot/view';

const LOOK_EVERY_MS = 50;
/** A step that has not come in this time is held up by one of the panel's faults. */
const PATIENCE_MS = 10_000;

type Step = { selector: string; text?: string; act: (element: HTMLElement) => void };

const byTestId = (testId: string): string => `[data-testid="${testId}"]:not([aria-disabled=true])`;

const tap = (testId: string, text?: string): Step => ({
  selector: byTestId(testId),
  text,
  act: element => element.click(),
});

const fill = (selector: string, value: string): Step => ({
  selector,
  act: element => {
    // React ignores a value that is set on the element itself.
    Reflect.set(Object.getPrototypeOf(element), 'value', value, element);
    element.dispatchEvent(new Event('input', { bubbles: true }));
  },
});

function stepsFor({ serial, networks }: RobotView): Step[] {
  const network = networks.find(({ password }) => password !== null);
  const wifi = network
    ? [
        fill(byTestId('wifi-ssid'), network.ssid),
        fill(byTestId('wifi-password'), network.password ?? ''),
        tap('wifi-join'),
      ]
    : [tap('wifi-skip')];
  return [
    tap('welcome-sign-in'),
    tap('sign-in-provider'),
    fill('input[name=account]', `Owner of ${serialSuffix(serial)}`),
    { selector: 'button[type=submit]', act: button => button.click() },
    tap('add-device'),
    tap('scan-result', serialSuffix(serial)),
    ...wifi,
    fill(byTestId('device-name'), 'Sunny'),
    tap('device-name-save'),
  ];
}

function find(frame: HTMLIFrameElement, selector: string, text = ''): HTMLElement | undefined {
  const all = frame.contentDocument?.querySelectorAll<HTMLElement>(selector) ?? [];
  return [...all].find(element => element.checkVisibility() && element.innerText.includes(text));
}

/** False if a step did not come. A phone that is already signed in joins at the step that it shows. */
export async function quickStart(frame: HTMLIFrameElement, robot: RobotView): Promise<boolean> {
  frame.contentWindow?.location.replace('/app');
  await new Promise(loaded => frame.addEventListener('load', loaded, { once: true }));

  let steps = stepsFor(robot);
  let lastStepAt = performance.now();
  while (!find(frame, byTestId('home-link'))) {
    if (performance.now() - lastStepAt > PATIENCE_MS) {
      return false;
    }
    const at = steps.findIndex(({ selector, text }) => find(frame, selector, text));
    const step = steps[at];
    if (step) {
      step.act(find(frame, step.selector, step.text) as HTMLElement);
      steps = steps.slice(at + 1);
      lastStepAt = performance.now();
    }
    await new Promise(next => setTimeout(next, LOOK_EVERY_MS));
  }
  return true;
}
