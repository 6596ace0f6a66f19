// Bundled in place of React Native 0.84's old renderer. Nothing renders with it, but
// RendererImplementation.js borrows a few functions from it, such as findNodeHandle. Fabric has
// the same ones, and later React Native versions take them from there: delete this on upgrading.
// The path is relative because importing by package name warns at each start of a debug build.
import ReactFabric from '../../node_modules/react-native/Libraries/Renderer/shims/ReactFabric';

export default {
  ...ReactFabric,
  // Recoil calls this. Fabric batches every update by itself.
  unstable_batchedUpdates: (update, argument) => update(argument),
};
