import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refetch` whenever the screen regains the focus. */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
