import { plural, routeInWords, type Alert } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { Failure } from '../components/common/Callout';
import { IconButton } from '../components/common/IconButton';
import { Loaded } from '../components/common/Loaded';
import { InfoRow, RowCard } from '../components/common/Rows';
import { Body, InnerScreen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { useDevice } from '../context/DeviceContext';
import { useAlerts, useAlertSetter } from '../hooks/useAlerts';
import { useSubmission } from '../hooks/useSubmission';
import { useTripTime } from '../hooks/useTripTime';
import { customsAt } from '../services/places/localCustoms';

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const device = useDevice();
  const setAlert = useAlertSetter();
  const removal = useSubmission(() => setAlert(alert, false));
  const { timeZone } = customsAt(alert.pickup, device.timeZone(), Date.parse(alert.time));
  const { day, time } = useTripTime(alert.time, timeZone);
  return (
    <>
      <InfoRow
        icon="bell-ring-outline"
        tone="yellow"
        title={routeInWords(alert)}
        detail={`${day}, ${time} · ${plural(alert.seats, 'seat')}`}
      >
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={`Remove the alert for ${day}, ${time}`}
          busy={removal.isBusy}
          onPress={removal.submit}
        />
      </InfoRow>
      <Failure error={removal.error} />
    </>
  );
}

export function AlertsScreen(): ReactNode {
  return (
    <InnerScreen title="Ride alerts">
      <Body>
        <Loaded query={useAlerts()}>
          {(alerts) =>
            alerts.length === 0 ? (
              <StateMessage
                icon="bell-ring-outline"
                title="No alerts"
                message="Search for a trip on Find, and switch on “Tell me about new rides”."
              />
            ) : (
              <RowCard>
                {alerts.map((alert) => (
                  <AlertRow key={alert.id} alert={alert} />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      </Body>
    </InnerScreen>
  );
}
