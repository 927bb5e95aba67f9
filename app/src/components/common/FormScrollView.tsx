import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { formRefused } from '@/hooks/useErrorsInView';
import { space } from '@/theme';

type Measurable = Pick<View, 'measureInWindow'>;

/** The views within the nearest `FormScrollView` that show an error. */
const ErrorViews = createContext<Set<Measurable> | undefined>(undefined);

const edgesOf = (view: Measurable): Promise<{ top: number; bottom: number }> =>
  new Promise((resolve) => view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })));

/** How far to scroll so that the topmost error is in the frame and above the keyboard: 0 if it is already. */
async function distanceToFirst(errors: Measurable[], frameView: Measurable): Promise<number> {
  const frame = await edgesOf(frameView);
  const [first] = (await Promise.all(errors.map(edgesOf))).sort((a, b) => a.top - b.top);
  if (!first) return 0;
  const keyboardTop = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
  const hiddenBelow = first.bottom - Math.min(frame.bottom, keyboardTop ?? Infinity);
  if (hiddenBelow > 0) return hiddenBelow + space.md;
  return first.top < frame.top ? first.top - frame.top - space.md : 0;
}

/** A scroll view that brings its first error into view when a form is refused. */
export function FormScrollView({ ref, onScroll, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const [errors] = useState(() => new Set<Measurable>());
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  useEffect(
    () =>
      formRefused.on(async () => {
        const frame = scroll.current?.getNativeScrollRef();
        const distance = frame && errors.size > 0 ? await distanceToFirst([...errors], frame) : 0;
        if (distance !== 0) scroll.current?.scrollTo({ y: Math.max(0, offset.current + distance), animated: false });
      }),
    [errors],
  );

  return (
    <ErrorViews value={errors}>
      <ScrollView
        {...rest}
        ref={scroll}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </ErrorViews>
  );
}

/** Wraps a field and its message, so that a `FormScrollView` can find them while there is an `error`. */
export function ErrorAnchor({ error, ...rest }: ViewProps & { error?: string }): ReactElement {
  const errors = use(ErrorViews);
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const shown = view.current;
    if (!error || !shown) return undefined;
    errors?.add(shown);
    return () => void errors?.delete(shown);
  }, [error, errors]);
  return <View {...rest} ref={view} collapsable={false} />;
}
