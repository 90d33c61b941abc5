import type { Person } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useStack } from '../../navigation/routes';
import { MenuRow } from '../common/Rows';

interface Props {
  person: Person;
  rideId: string;
  onBlock(): void;
  onClose(): void;
}

export function SafetyRows({
  person: { userId, name },
  rideId,
  onBlock,
  onClose,
}: Props): ReactNode {
  const navigation = useStack();
  function report(): void {
    onClose();
    navigation.navigate('Report', { rideId, userId, name });
  }
  return (
    <>
      <MenuRow icon="cancel" title="Block" onPress={onBlock} />
      <MenuRow icon="flag-outline" title="Report" onPress={report} />
    </>
  );
}
