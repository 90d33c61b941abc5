import type { ReactNode } from 'react';
import { ActionRow } from '../common/Rows';

export function NearRidesRow({ count, onPress }: { count: number; onPress(): void }): ReactNode {
  return (
    <ActionRow
      leadsOn
      icon="clock-outline"
      tone="green"
      title={count === 1 ? '1 more ride goes this way' : `${count} more rides go this way`}
      detail="Earlier, later, or ending nearby"
      onPress={onPress}
    />
  );
}
