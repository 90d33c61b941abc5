import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useIsFrozen } from '../../context/FreezeContext';
import { useBackGuard } from '../../hooks/useBackGuard';
import { UNCONFIRMED } from '../../services/api/client';
import { Confirm, type Question } from './Confirm';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  kind: 'danger',
};
const LEAVE_UNSURE: Question = {
  ...DISCARD,
  title: 'Leave this form?',
  message: 'What you sent may have been saved, and leaving does not undo it.',
  yes: 'Leave',
};

/** Asks before the back button or gesture throws away what was typed into the form around it. */
export function DiscardGuard(): ReactNode {
  const { isDirty, errors } = useFormState();
  const isFrozen = useIsFrozen();
  const [asking, setAsking] = useState<{ leave(): void } | null>(null);
  useBackGuard(isDirty && !isFrozen, (leave) => setAsking({ leave }));

  if (!asking) return null;
  return (
    <Confirm
      {...(errors.root?.message === UNCONFIRMED.message ? LEAVE_UNSURE : DISCARD)}
      onYes={() => {
        setAsking(null);
        asking.leave();
      }}
      onClose={() => setAsking(null)}
    />
  );
}
