/** Takes out what makes React Native slow to render under Jest, and changes nothing that it draws. */

// React's development build records a stack for each element, and Jest asks for 100 frames.
Error.stackTraceLimit = 6;

// The preset's native view makes six mock functions for each instance, and a face has dozens.
jest.mock('react-native/jest/mockNativeComponent', () => {
  const { Component, createElement } = require('react');
  const methods = jest.requireActual('react-native/jest/MockNativeMethods').default;
  let lastTag = 0;
  return {
    __esModule: true,
    default: name => {
      class NativeView extends Component {
        _nativeTag = ++lastTag;
        render() {
          return createElement(name, this.props);
        }
      }
      Object.assign(NativeView.prototype, methods);
      return NativeView;
    },
  };
});

// Each export is a getter that calls `require`, which Jest resolves anew at every use.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) {
    Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
  }
}

// The preset's `now` is a mock function, which keeps each of the scheduler's many calls.
global.performance.now = Date.now;
