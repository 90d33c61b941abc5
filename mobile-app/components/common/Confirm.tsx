import type { ReactNode } from 'react';
import { outcomeIsUnknown } from '../../services/api/client';
import { Button, type ButtonProps } from './Button';
import { Failure } from './Callout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  yes: string;
  no: string;
  kind: ButtonProps['kind'];
}

interface Props extends Question {
  busy?: boolean;
  disabled?: boolean;
  error?: unknown;
  children?: ReactNode;
  onYes(): void;
  onClose(): void;
}

export function Confirm({
  title,
  message,
  yes,
  no,
  kind,
  busy,
  disabled,
  error,
  children,
  onYes,
  onClose,
}: Props): ReactNode {
  const buttons = (
    <>
      <Button label={yes} kind={kind} busy={busy} disabled={disabled} onPress={onYes} />
      {/* After a lost reply it may have happened already, so “Keep” or “Stay” could be untrue. */}
      <Button label={outcomeIsUnknown(error) ? 'Close' : no} kind="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} buttons={buttons} onClose={onClose}>
      <Text color="textSoft">{message}</Text>
      <Failure error={error} />
      {children}
    </Sheet>
  );
}
