import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@theme/metrics';

/** `submit` is the form's state, which all of its fields share for one submit. */
type ShowError = (field: View, submit: object) => void;

const ShowErrorContext = createContext<ShowError | undefined>(undefined);

/** The scrolling body of a screen or sheet. When a form in it is refused, it goes to the first error. */
export function FormScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shownSubmit = useRef<object>(undefined);

  // Effects run in the order of the fields, so the first to report a submit is the topmost.
  function showError(field: View, submit: object): void {
    if (content.current && submit !== shownSubmit.current) {
      shownSubmit.current = submit;
      field.measureLayout(content.current, (_left, top) => {
        scrollView.current?.scrollTo({ y: Math.max(0, top - space.md) });
      });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View ref={content} collapsable={false} style={contentStyle}>
        <ShowErrorContext value={showError}>{children}</ShowErrorContext>
      </View>
    </ScrollView>
  );
}

/** The ref for a field's frame. Only a submit scrolls, so that nothing moves while she types. */
export function useScrollToError(hasError: boolean): RefObject<View | null> {
  const frame = useRef<View>(null);
  const showError = useContext(ShowErrorContext);
  const form: UseFormReturn | null = useFormContext();
  const submitCount = form?.formState.submitCount ?? 0;
  const onSubmit = useEffectEvent(() => {
    if (form && hasError && frame.current) {
      showError?.(frame.current, form.formState);
    }
  });
  useEffect(() => onSubmit(), [submitCount]);
  return frame;
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
