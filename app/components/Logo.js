import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS } from '../constants/logo.js';
import { useTheme } from '../hooks/useTheme.js';

/** The app's logo on its white tile. */
export default function Logo({ size = 100 }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors.logoBackground,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  };

  return (
    <View aria-hidden style={tileStyle}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_PATHS.screen} fill={colors.onBrand} />
        <Path
          d={LOGO_PATHS.stand}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Path d={LOGO_PATHS.pin} fill={colors.brand} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
