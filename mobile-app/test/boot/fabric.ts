// Stands in for React Native's native renderer: it keeps the tree of views that React commits.
interface NativeView {
  name: string;
  props: Record<string, unknown>;
  children: NativeView[];
}

export const screenSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
const safeArea = { frame: { x: 0, y: 0, ...screenSize }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

function textsIn({ name, props, children }: NativeView): string[] {
  return name === 'RCTRawText' ? [String(props.text)] : children.flatMap(textsIn);
}

function clone(view: NativeView, props: object, children: NativeView[]): NativeView {
  return { ...view, props: { ...view.props, ...props }, children };
}

export function createFabric() {
  let committed: NativeView[] = [];
  let dispatch: (instance: object, event: string, payload: object) => void;
  const uiManager = {
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    createNode(_tag: number, name: string, _root: number, props: object, instance: object) {
      // Nothing inside this view renders until it has heard where the notch is.
      if (name === 'RNCSafeAreaProvider') setTimeout(dispatch, 0, instance, 'topInsetsChange', safeArea);
      return { name, props, children: [] };
    },
    cloneNodeWithNewChildren: (view: NativeView) => clone(view, {}, []),
    cloneNodeWithNewProps: (view: NativeView, props: object) => clone(view, props, [...view.children]),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: object) => clone(view, props, []),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot: (_root: number, set: NativeView[]) => (committed = set),
  };
  return { uiManager, textsOnScreen: () => committed.flatMap(textsIn) };
}
