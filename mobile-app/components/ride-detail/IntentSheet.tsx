import { plural, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { BlockSheet } from '../people/BlockSheet';
import { PersonSheet } from '../people/PersonSheet';
import { AcceptSheet } from './AcceptSheet';
import { ConfirmAction } from './ConfirmAction';
import type { Intent } from './intents';
import { JoinSheet } from './JoinSheet';
import { SeatSheet } from './SeatSheet';

interface Props {
  ride: Ride;
  intent: Intent;
  onChoose(intent: Intent): void;
  onClose(): void;
}

export function IntentSheet({ intent, onChoose, ...sheet }: Props): ReactNode {
  switch (intent.type) {
    case 'join':
      return <JoinSheet seats={intent.seats} {...sheet} />;
    case 'party':
      return (
        <SeatSheet
          type="party"
          attemptFor={(partySize) => ({
            action: { type: 'party', partySize },
            done: `You now have ${plural(partySize, 'seat')}`,
          })}
          onDone={sheet.onClose}
          {...sheet}
        />
      );
    case 'accept':
      return <AcceptSheet {...sheet} />;
    case 'meet':
      return <PersonSheet person={intent} onChoose={onChoose} {...sheet} />;
    case 'block':
      return <BlockSheet person={intent} rideId={sheet.ride.id} onClose={sheet.onClose} />;
    default:
      return <ConfirmAction intent={intent} {...sheet} />;
  }
}
