import type { Point } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { Hint } from '../../components/common/Field';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import type { MapProps, MapRegion, MapRoute } from '../types';
import { DARK_STYLE } from './darkStyle';
import { mapProvider } from './provider';

// Images, because Google's map keeps redrawing a marker that is made of views.
const PINS: Record<keyof MapRoute, number> = {
  pickup: require('../../assets/pins/pickup.png'),
  destination: require('../../assets/pins/destination.png'),
};
const CENTRE = { x: 0.5, y: 0.5 };
const WIDEST_DEGREES = 350;

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

/** The native maps cannot frame a region that passes a pole or meets itself round the globe. */
function toRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.latSpan, 2 * (90 - Math.abs(region.lat))),
    longitudeDelta: Math.min(region.lonSpan, WIDEST_DEGREES),
  };
}

function Pin({ end, at }: { end: keyof MapRoute; at: Point | null }): ReactNode {
  return at && <Marker coordinate={toLatLng(at)} image={PINS[end]} anchor={CENTRE} />;
}

export function PhoneMap({
  region,
  route: { pickup, destination },
  otherRoutes,
  onPress,
}: MapProps): ReactNode {
  const provider = mapProvider();
  if (!provider) {
    return (
      <View style={[StyleSheet.absoluteFill, layout.centred]}>
        <Hint>Map unavailable</Hint>
      </View>
    );
  }

  function report({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPress?.({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  return (
    <View aria-hidden={!onPress} style={[StyleSheet.absoluteFill, !onPress && styles.picture]}>
      <MapView
        style={StyleSheet.absoluteFill}
        provider={provider === 'google' ? PROVIDER_GOOGLE : undefined}
        customMapStyle={DARK_STYLE}
        userInterfaceStyle="dark"
        region={toRegion(region)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={report}
        // Google reports a tap on a landmark's name here instead.
        onPoiClick={report}
      >
        {otherRoutes?.map((other) => (
          <Polyline
            key={other.id}
            coordinates={[other.pickup, other.destination].map(toLatLng)}
            strokeColor={colors.mapFaintRoute}
            strokeWidth={2}
          />
        ))}
        {pickup && destination && (
          <Polyline
            coordinates={[pickup, destination].map(toLatLng)}
            strokeColor={colors.accent}
            strokeWidth={3}
            zIndex={1}
          />
        )}
        <Pin end="pickup" at={pickup} />
        <Pin end="destination" at={destination} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
