import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useFormState } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { layout } from '../../design-system/layout';
import { space } from '../../design-system/tokens';
import { Failure } from './Callout';
import { MarksContext } from './Marked';
import { ActionBar, Body } from './Screen';

function topOf(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

interface Props {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The scrolling part of a form. After a refused save it goes to the first marked field. */
export function FormBody({ ref, children }: Props): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const body = ref ?? ownRef;
  const content = useRef<View>(null);
  const [marks] = useState(() => new Set<View>());
  const { submitCount } = useFormState();

  useEffect(() => {
    const within = content.current;
    if (submitCount === 0 || marks.size === 0 || !within) return;
    void Promise.all([...marks].map((field) => topOf(field, within))).then((tops) =>
      body.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - space.md) }),
    );
  }, [submitCount, marks, body]);

  return (
    <Body ref={body}>
      <View ref={content} style={layout.stack}>
        <MarksContext value={marks}>{children}</MarksContext>
      </View>
    </Body>
  );
}

/** The pinned part of a form, with any refusal that names no field. */
export function FormBar({ children }: { children: ReactNode }): ReactNode {
  const { errors } = useFormState();
  return (
    <ActionBar>
      <Failure error={errors.root?.message} />
      {children}
    </ActionBar>
  );
}
