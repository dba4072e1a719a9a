import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Returns the function that closes the sign-in screens of a user who was already in the app.
 * It navigates from an effect, because any other sign-in replaces the navigator, and with it
 * the screen that called.
 */
export function useReturnAfterSignIn() {
  const navigation = useNavigation();
  const [isSignedIn, setIsSignedIn] = useState(false);

  useEffect(() => {
    if (isSignedIn) navigation.popToTop();
  }, [isSignedIn, navigation]);

  return () => setIsSignedIn(true);
}
