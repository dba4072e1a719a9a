import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DRAWING_COLORS } from '../constants/colors.js';
import { BACKDROP_PATH, DRAWINGS, SPARKLES_PATH } from '../constants/drawings.js';
import { useTheme } from '../hooks/useTheme.js';

/** One of the app's illustrations; see constants/drawings.js for the names. */
export default function Drawing({ name, isSmall }) {
  const { colors } = useTheme();
  const width = isSmall ? 104 : 200;

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Path d={BACKDROP_PATH} fill={colors.drawingBackdrop} />
        <G strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={SPARKLES_PATH} stroke={colors.brand} />
          {DRAWINGS[name].map(([path, fill]) => (
            <Path
              key={path}
              d={path}
              fill={DRAWING_COLORS[fill] ?? 'none'}
              stroke={DRAWING_COLORS.ink}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
