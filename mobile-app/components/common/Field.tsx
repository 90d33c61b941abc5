import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../design-system/layout';
import { Icon } from './Icon';
import { Marked } from './Marked';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" color="textMuted">
      {children}
    </Text>
  );
}

export function FieldError({ message }: { message?: string | null }): ReactNode {
  return message ? (
    <Text role="alert" aria-live="polite" variant="small" color="red">
      {message}
    </Text>
  ) : null;
}

export function Hint({ children }: { children?: string }): ReactNode {
  return children ? (
    <Text variant="small" color="textMuted">
      {children}
    </Text>
  ) : null;
}

export function LockReason({ reason }: { reason?: string }): ReactNode {
  if (!reason) return null;
  return (
    <View style={layout.tightRow}>
      <Icon name="lock-outline" size={16} />
      <Text variant="small" color="textSoft" style={layout.fill}>
        {reason}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Marked isWrong={error !== undefined} style={layout.tightStack}>
      <SectionLabel>{label}</SectionLabel>
      {children}
      {error ? <FieldError message={error} /> : <Hint>{hint}</Hint>}
    </Marked>
  );
}
