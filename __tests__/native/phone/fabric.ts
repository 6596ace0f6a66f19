// Stands in for Fabric's native side: it keeps the tree of views, and lays nothing out.
export type ViewNode = { tag: number; name: string; props; children: ViewNode[]; handle };

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const withDescendants = (node: ViewNode): ViewNode[] => [
  node,
  ...node.children.flatMap(withDescendants),
];

export const textIn = (node: ViewNode) =>
  withDescendants(node)
    .filter(({ name }) => name === 'RCTRawText')
    .map(({ props }) => props.text)
    .join(' ');

export function fabric() {
  const roots = new Map<number, ViewNode[]>();
  const measured = new Set<number>();
  let dispatch;

  const views = () => [...roots.values()].flat().flatMap(withDescendants);
  const send = (node: ViewNode, type: string, event: object) =>
    dispatch(node.handle, type, { target: node.tag, ...event });

  function measureNewViews() {
    for (const node of views().filter(({ tag }) => !measured.has(tag))) {
      measured.add(node.tag);
      if (node.props.onLayout) {
        send(node, 'topLayout', { layout: SCREEN });
      }
      if (node.name === 'RNCSafeAreaProvider') {
        send(node, 'topInsetsChange', { insets: INSETS, frame: SCREEN });
      }
    }
  }

  const clone = (node: ViewNode, children: ViewNode[], props?: object) => ({
    ...node,
    children: [...children],
    props: { ...node.props, ...props },
  });

  const uiManager = {
    createNode: (tag, name, _root, props, handle) => ({
      tag,
      name,
      props: { ...props },
      handle,
      children: [],
    }),
    cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
    cloneNodeWithNewChildren: node => clone(node, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (root, children) => {
      roots.set(root, children);
      setTimeout(measureNewViews);
    },
    registerEventHandler: handler => (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: tag => views().find(node => node.tag === tag),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
    configureNextLayoutAnimation() {},
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
    setNativeProps() {},
  };

  return { send, uiManager, views };
}
