import type { ReactNode } from 'react';
import { ActionRow, InfoRow, RowCard } from '../components/common/Rows';
import { Body, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useDevice } from '../context/DeviceContext';
import { PLACE_CREDITS, type PlaceCredit } from '../data/credits';

function CreditCard({ what, source, licence }: PlaceCredit): ReactNode {
  const { links } = useDevice();
  return (
    <RowCard>
      <ActionRow
        leadsOn
        icon="database-outline"
        title={what}
        detail={source.name}
        onPress={() => links.open(source.url)}
      />
      <ActionRow
        leadsOn
        icon="scale-balance"
        tone="textSoft"
        title="Licence"
        detail={licence.name}
        onPress={() => links.open(licence.url)}
      />
    </RowCard>
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <InnerScreen title="Place data credits">
      <Body>
        <Text color="textSoft">
          Suggestions come from a list inside the app, so what you type in a place search stays on
          your phone.
        </Text>
        <Text color="textSoft">
          Seatfolk changed the data below: it selected and merged the places, shortened their names,
          and corrected some names and positions.
        </Text>
        {PLACE_CREDITS.map((credit) => (
          <CreditCard key={credit.what} {...credit} />
        ))}
        <RowCard>
          <InfoRow
            icon="database-outline"
            title="Landmarks in India"
            detail="Seatfolk, model-compiled"
          />
        </RowCard>
      </Body>
    </InnerScreen>
  );
}
