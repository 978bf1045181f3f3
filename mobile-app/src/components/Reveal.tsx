// Scrolls an error into view, so that nobody taps Send in vain while the reason is off screen.
import {
  createContext,
  createRef,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View, type HostInstance, type ScrollViewProps } from 'react-native';

interface Span {
  top: number;
  bottom: number;
}

function spanOf(view: HostInstance): Promise<Span> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** The errors that are on show in one scrolling screen or sheet. */
class ShownErrors {
  readonly views = new Set<HostInstance>();
  readonly scroller = createRef<ScrollView>();
  private scrolled = 0;

  readonly onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    this.scrolled = nativeEvent.contentOffset.y;
  };

  readonly revealFirst = async (): Promise<void> => {
    const frame = this.scroller.current?.getNativeScrollRef();
    if (!frame || this.views.size === 0) return;
    const [visible, ...errors] = await Promise.all([spanOf(frame), ...[...this.views].map(spanOf)]);
    const [first] = errors.sort((one, other) => one.top - other.top);
    if (!first || (first.top >= visible.top && first.bottom <= visible.bottom)) return;
    // In the middle, so that the field above the error shows too.
    const margin = Math.max(0, visible.bottom - visible.top - (first.bottom - first.top)) / 2;
    this.scroller.current?.scrollTo({ y: Math.max(0, this.scrolled + first.top - visible.top - margin) });
  };
}

const Errors = createContext<ShownErrors | null>(null);
const IsInScroller = createContext(false);

/** Goes around a `RevealingScrollView` and the buttons that stay in view below it. */
export function RevealScope({ children }: { children: ReactNode }): ReactElement {
  const [errors] = useState(() => new ShownErrors());
  return (
    <Errors value={errors}>
      <IsInScroller value={false}>{children}</IsInScroller>
    </Errors>
  );
}

export function RevealingScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const errors = use(Errors);
  useImperativeHandle(ref, () => errors?.scroller.current as ScrollView);
  return (
    <IsInScroller value>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...props}
        ref={errors?.scroller}
        onScroll={errors?.onScroll}
        scrollEventThrottle={16}
      />
    </IsInScroller>
  );
}

export function useRevealErrors(): (() => Promise<void>) | undefined {
  return use(Errors)?.revealFirst;
}

/** Comes into view when it appears, and again whenever a main button is pressed. */
export function Reveal({ children }: { children: ReactNode }): ReactElement {
  const errors = use(IsInScroller) ? use(Errors) : null;
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!errors || !view) return;
    errors.views.add(view);
    void errors.revealFirst();
    return () => void errors.views.delete(view);
  }, [errors]);
  return (
    <View ref={ref} collapsable={false}>
      {children}
    </View>
  );
}
