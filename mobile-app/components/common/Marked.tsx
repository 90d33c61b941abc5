import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

/** The fields of a form that are marked as wrong. */
export const MarksContext = createContext<Set<View> | null>(null);

interface Props {
  isWrong: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A field that its form scrolls to, if it is the first one that is wrong. */
export function Marked({ isWrong, ...props }: Props): ReactNode {
  const marks = useContext(MarksContext);
  const field = useRef<View>(null);
  useEffect(() => {
    const view = field.current;
    if (!isWrong || !view) return;
    marks?.add(view);
    return () => void marks?.delete(view);
  }, [isWrong, marks]);
  return <View ref={field} {...props} />;
}
