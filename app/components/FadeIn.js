import { useState } from 'react';
import * as Animatable from 'react-native-animatable';

import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';

const FADE_UP = { from: { opacity: 0, translateY: 12 }, to: { opacity: 1, translateY: 0 } };

/** Fades its children in, and up unless `isStationary`. Reduced motion shows them at once. */
export default function FadeIn({ isStationary = false, ...props }) {
  const { animationOptions } = useServices();
  const { isMotionReduced } = useTheme();
  const keyframes = isStationary ? 'fadeIn' : FADE_UP;
  const [animation] = useState(isMotionReduced ? undefined : keyframes);
  return <Animatable.View animation={animation} duration={300} {...animationOptions} {...props} />;
}
