import { agreesWith, formatMoney, termsOf, type Ride } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { OverlapWarning } from '../ride/RideWarnings';
import { ConfirmAction } from './ConfirmAction';
import { RideSummary } from './RideSummary';
import { TermsChanged } from './TermsChanged';

export function AcceptSheet({ ride, onClose }: { ride: Ride; onClose(): void }): ReactNode {
  const [seen, setSeen] = useState(termsOf(ride));
  return (
    <ConfirmAction
      ride={ride}
      intent={{ type: 'accept', seen }}
      disabled={!agreesWith(ride, seen)}
      onClose={onClose}
    >
      <TermsChanged ride={ride} seen={seen} onSeen={setSeen} />
      <RideSummary ride={ride} />
      {ride.fare && <Text variant="strong">{`About ${formatMoney(ride.fare)} for the cab`}</Text>}
      {ride.girlsOnly && (
        <Callout
          tone="pink"
          message="The passengers get your number at once. You get theirs once one of them confirms you."
        />
      )}
      <OverlapWarning departAt={ride.departAt} besides={[ride.id]} />
    </ConfirmAction>
  );
}
