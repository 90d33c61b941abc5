import { NOT_AVAILABLE } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useStack } from '../../navigation/routes';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';

export function NotAvailable({ wasOnOffer }: { wasOnOffer?: boolean }): ReactNode {
  const navigation = useStack();
  return (
    <StateMessage
      icon="eye-off-outline"
      tone="textSoft"
      title={NOT_AVAILABLE.message}
      message={
        wasOnOffer
          ? 'This ride is no longer available to accept.'
          : 'This ride does not exist, or is not open to you.'
      }
    >
      <Button
        label="Find another ride"
        kind="secondary"
        onPress={() => navigation.popTo('Home', { screen: 'Find' })}
      />
    </StateMessage>
  );
}
