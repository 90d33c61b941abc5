import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../components/common/Field';
import { Notice } from '../components/common/Notice';
import { ActionRow } from '../components/common/Rows';
import { Body, InnerScreen } from '../components/common/Screen';
import { Input } from '../components/common/TextField';
import { RecentPlaces, Suggestions } from '../components/places/PlaceLists';
import { useSuggestions } from '../components/places/useSuggestions';
import { END_NAMES } from '../components/ride/RouteLines';
import { useDevice } from '../context/DeviceContext';
import { space } from '../design-system/tokens';
import { useKnownPosition, useLocator } from '../hooks/useLocation';
import { usePlaceChoice } from '../hooks/usePlaceChoice';
import { useRecentPlaces } from '../hooks/useStored';
import type { ScreenProps } from '../navigation/routes';
import { countryView } from '../services/places/countries';

export function PlacePickerScreen({ navigation, route }: ScreenProps<'PlacePicker'>): ReactNode {
  const request = route.params;
  const { region } = useDevice();
  const pick = usePlaceChoice(request);
  const [recent] = useRecentPlaces();
  const [typed, setTyped] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const position = useKnownPosition();
  const country = useMemo(() => countryView(region), [region]);
  const nearby = request.near ?? position ?? recent[0] ?? null;
  const answer = useSuggestions(typed, nearby ?? country);
  const locator = useLocator(`Type your ${request.end} instead.`, (located) =>
    navigation.navigate('MapPicker', { ...request, located }),
  );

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
    <InnerScreen title={END_NAMES[request.end]}>
      <View style={styles.search}>
        <Input
          label="Search for a place"
          placeholder="Airport, campus, station or area"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setWasSubmitted(false);
          }}
          onSubmitEditing={() => setWasSubmitted(true)}
        />
        {wasSubmitted && (
          <FieldError message="Pick a place from the list, or choose it on the map." />
        )}
      </View>
      <Body>
        {answer === 'unavailable' && (
          <Notice
            tone="red"
            title="Place search unavailable"
            message="Pick a recent place, or choose on the map."
          />
        )}
        {locator.problem !== null && <Notice tone="yellow" message={locator.problem} />}
        <View>
          <ActionRow
            icon="crosshairs-gps"
            title={locator.isLocating ? 'Finding you…' : 'Use my location'}
            onPress={locator.locate}
          />
          <ActionRow
            icon="map-marker-radius-outline"
            title="Choose on map"
            onPress={() =>
              navigation.navigate('MapPicker', {
                ...request,
                near: suggestions?.[0]?.place ?? nearby,
              })
            }
          />
        </View>
        <RecentPlaces places={recentShown} onPick={pick} />
        {suggestions && <Suggestions suggestions={suggestions} onPick={pick} />}
      </Body>
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.base, paddingBottom: space.sm },
});
