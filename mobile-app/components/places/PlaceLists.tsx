import type { Place } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { areaOf } from '../../services/places/catalogue';
import type { PlaceKind, Suggestion } from '../../services/places/types';
import { SectionLabel } from '../common/Field';
import type { IconName } from '../common/Icon';
import { ActionRow } from '../common/Rows';
import { StateMessage } from '../common/StateMessage';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  airport: 'airplane',
  city: 'city-variant-outline',
  campus: 'school-outline',
  railway: 'train',
  bus: 'bus',
  metro: 'subway-variant',
  tech_park: 'office-building-outline',
  locality: 'map-marker-outline',
};

interface Props {
  onPick(place: Place): void;
}

export function RecentPlaces({ places, onPick }: Props & { places: Place[] }): ReactNode {
  if (places.length === 0) return null;
  return (
    <View>
      <SectionLabel>Recent</SectionLabel>
      {places.map((place) => (
        <ActionRow
          key={place.sourceId}
          icon="history"
          tone="textSoft"
          title={place.label}
          detail={areaOf(place) ?? undefined}
          onPress={() => onPick(place)}
        />
      ))}
    </View>
  );
}

export function Suggestions({
  suggestions,
  onPick,
}: Props & { suggestions: Suggestion[] }): ReactNode {
  if (suggestions.length === 0) {
    return (
      <StateMessage
        icon="map-search-outline"
        title="No listed place by that name"
        message="Try its English name or a landmark nearby, or choose on the map."
      />
    );
  }
  return (
    <View>
      <SectionLabel>Suggestions</SectionLabel>
      {suggestions.map(({ place, kind, area }, position) => (
        // Keyed by position, so that each keystroke reuses the rows.
        <ActionRow
          key={position}
          icon={KIND_ICONS[kind]}
          title={place.label}
          detail={area}
          onPress={() => onPick(place)}
        />
      ))}
    </View>
  );
}
