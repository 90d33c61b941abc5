import type { ReactNode } from 'react';
import { useAddPasskey } from '../../hooks/useAddPasskey';
import { Button } from '../common/Button';
import { Failure } from '../common/Callout';
import { ActionBar, Body, ScreenFrame } from '../common/Screen';
import { StateMessage } from '../common/StateMessage';

export const PASSKEY_PITCH =
  'A passkey signs you in with your face, fingerprint or screen lock, with nothing to type.';

export function PasskeyOffer({ onFinished }: { onFinished(): void }): ReactNode {
  const adding = useAddPasskey(onFinished);
  return (
    <ScreenFrame>
      <Body>
        <StateMessage icon="fingerprint" title="Skip the code next time" message={PASSKEY_PITCH} />
      </Body>
      <ActionBar>
        <Failure error={adding.error} />
        <Button label="Add a passkey" busy={adding.isBusy} onPress={adding.submit} />
        <Button label="Not now" kind="secondary" onPress={onFinished} />
      </ActionBar>
    </ScreenFrame>
  );
}
