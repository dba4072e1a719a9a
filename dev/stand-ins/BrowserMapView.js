import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '../../app/constants/theme.js';
import { METERS_PER_DEGREE } from '../../app/utils/map-geometry.js';

const LIGHT_TERRAIN = { land: '#EEF0EA', field: '#DFEBD6', river: '#D3E3F3', road: '#FFFFFF' };
const DARK_TERRAIN = { land: '#23272B', field: '#243027', river: '#1B3247', road: '#383E44' };

function Terrain({ colors }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 220" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={220} fill={colors.land} />
      <Path d="M14 12h70l8 44-78 10zM272 96l78-16v62l-70 8z" fill={colors.field} />
      <G fill="none">
        <Path
          d="M-10 190c60-34 110-22 170 8s130 10 210-34"
          stroke={colors.river}
          strokeWidth={24}
        />
        <Path
          d="M0 82l360-48M104 0l30 220M256 0l-26 220M0 128l360 36"
          stroke={colors.road}
          strokeWidth={6}
        />
        <Path
          d="M176 58l10 90M50 76l6 58M246 88l114-24M310 0l4 40"
          stroke={colors.road}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}

/** react-native-maps has no browser build. This draws positions to scale over invented terrain. */
export default function BrowserMapView({ region, markers, circles, line, theme }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeScale),
  );
  const getX = ({ lng }) => width / 2 + (lng - region.longitude) * longitudeScale * pixelsPerDegree;
  const getY = ({ lat }) => height / 2 - (lat - region.latitude) * pixelsPerDegree;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Terrain colors={theme.isDark ? DARK_TERRAIN : LIGHT_TERRAIN} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {line && (
          <Polyline
            points={line.map((position) => [getX(position), getY(position)]).join(' ')}
            stroke={theme.colors.textSecondary}
            strokeDasharray="6 6"
            strokeWidth={2}
          />
        )}
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            cx={getX(circle)}
            cy={getY(circle)}
            r={(circle.accuracyM / METERS_PER_DEGREE) * pixelsPerDegree}
            fill={theme.colors.accuracyFill}
            stroke={theme.colors.chartHighlight}
          />
        ))}
      </Svg>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={() => marker.onPress?.()}
          style={[styles.marker, { left: getX(marker), top: getY(marker) }]}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', margin: -MIN_TOUCH_SIZE / 2 },
});
