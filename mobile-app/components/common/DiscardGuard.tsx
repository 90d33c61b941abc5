import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Confirm } from './Confirm';

/** Asks before the back button or gesture throws away what was typed into the form around it. */
export function DiscardGuard(): ReactNode {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setLeaving(action);
    else navigation.dispatch(action);
  });

  if (!leaving) return null;
  return (
    <Confirm
      title="Discard your changes?"
      message="What you entered here has not been saved."
      yes="Discard"
      no="Keep editing"
      kind="danger"
      onYes={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
