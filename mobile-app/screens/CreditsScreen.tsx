import type { ReactNode } from 'react';
import { ActionRow, InfoRow, RowCard } from '../components/common/Rows';
import { Body, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useDevice } from '../context/DeviceContext';
import { PLACE_CREDITS } from '../data/credits';

export function CreditsScreen(): ReactNode {
  const { links } = useDevice();
  return (
    <InnerScreen title="Place data credits">
      <Body>
        <Text color="textSoft">
          Suggestions come from a list inside the app, so what you type in a place search stays on
          your phone.
        </Text>
        <RowCard>
          {PLACE_CREDITS.map(({ what, source, licence, url }) => {
            const row = {
              icon: 'database-outline',
              title: what,
              detail: `${source}\n${licence}`,
            } as const;
            return url ? (
              <ActionRow key={what} {...row} leadsOn onPress={() => links.open(url)} />
            ) : (
              <InfoRow key={what} {...row} />
            );
          })}
        </RowCard>
      </Body>
    </InnerScreen>
  );
}
