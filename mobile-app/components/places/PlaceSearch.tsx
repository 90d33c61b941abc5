import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { space } from '../../design-system/tokens';
import { useKnownPosition } from '../../hooks/useLocation';
import { usePlaceChoice } from '../../hooks/usePlaceChoice';
import { useRecentPlaces } from '../../hooks/useStored';
import type { PlaceRequest } from '../../navigation/routes';
import { countryView } from '../../services/places/countries';
import { Callout } from '../common/Callout';
import { FieldError } from '../common/Field';
import { Body } from '../common/Screen';
import { Input } from '../common/TextField';
import { PinOptions } from './PinOptions';
import { RecentPlaces, Suggestions } from './PlaceLists';
import { useSuggestions } from './useSuggestions';

function Results({ request, typed }: { request: PlaceRequest; typed: string }): ReactNode {
  const { region } = useDevice();
  const pick = usePlaceChoice(request);
  const [recent] = useRecentPlaces();
  const position = useKnownPosition();
  const country = countryView(region);
  const nearby = request.near ?? position ?? recent[0] ?? null;
  const answer = useSuggestions(typed, nearby ?? country);

  const suggestions = Array.isArray(answer) ? answer : null;
  // While typing, a pin that the person named is worth offering; listed places are suggested anyway.
  const recentShown = suggestions
    ? recent.filter(
        ({ label, sourceId }) =>
          label.toLowerCase().includes(typed.trim().toLowerCase()) &&
          !suggestions.some(({ place }) => place.sourceId === sourceId),
      )
    : recent;

  return (
    <>
      {answer === 'unavailable' && (
        <Callout
          tone="red"
          title="Place search unavailable"
          message="Pick a recent place, or choose on the map."
        />
      )}
      <PinOptions
        request={{ ...request, near: nearby }}
        typed={typed.trim()}
        suggested={suggestions?.[0]?.place}
      />
      <RecentPlaces places={recentShown} onPick={pick} />
      {suggestions && <Suggestions suggestions={suggestions} onPick={pick} />}
    </>
  );
}

export function PlaceSearch({ request }: { request: PlaceRequest }): ReactNode {
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState<string | null>(null);
  return (
    <>
      <View style={styles.search}>
        <Input
          label="Search for a place"
          placeholder="Airport, campus, station or area"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => setSubmitted(typed)}
        />
        {submitted === typed && (
          <FieldError message="Pick a place from the list, or choose it on the map." />
        )}
      </View>
      <Body>
        <Results request={request} typed={typed} />
      </Body>
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.base, paddingBottom: space.sm },
});
