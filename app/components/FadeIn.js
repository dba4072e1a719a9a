import { useState } from 'react';
import * as Animatable from 'react-native-animatable';

import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';

const FADE_UP = { from: { opacity: 0, translateY: 12 }, to: { opacity: 1, translateY: 0 } };

/** Fades its children up when they appear, unless the system asks for reduced motion. */
export default function FadeIn(props) {
  const { animationOptions } = useServices();
  const { isMotionReduced } = useTheme();
  const [animation] = useState(isMotionReduced ? undefined : FADE_UP);
  return <Animatable.View animation={animation} duration={300} {...animationOptions} {...props} />;
}
