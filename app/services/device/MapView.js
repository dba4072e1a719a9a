import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker, Polyline } from 'react-native-maps';

const CENTER = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [6, 6];

/** iOS uses Apple Maps. On Android, Google Maps crashes a build that has no API key. */
export function isMapAvailable() {
  return Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;
}

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/** A display-only map of `region`, with each marker's `view` centred on it and a dashed `line`. */
export default function MapView({ region, markers, circles, line, theme, onRegionChange }) {
  return (
    <NativeMapView
      region={region}
      onRegionChangeComplete={onRegionChange}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      style={StyleSheet.absoluteFill}
    >
      {line && (
        <Polyline
          coordinates={line.map(toCoordinate)}
          lineDashPattern={DASH_PATTERN}
          strokeColor={theme.colors.textSecondary}
          strokeWidth={2}
        />
      )}
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={toCoordinate(circle)}
          radius={circle.accuracyM}
          fillColor={theme.colors.accuracyFill}
          strokeColor={theme.colors.chartHighlight}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          anchor={CENTER}
          coordinate={toCoordinate(marker)}
          onPress={() => marker.onPress?.()}
        >
          {marker.view}
        </Marker>
      ))}
    </NativeMapView>
  );
}
