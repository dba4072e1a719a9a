import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useServices } from '../useServices.js';
import { useUserOutbox } from './useUserOutbox.js';

/** Returns `submitFields(fields)`, which queues a draft and opens its confirmation. On `error` the form stays. */
export function useSubmitDraft(itemId) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { submitDraft } = useUserOutbox();
  const [state, setState] = useState({ isSubmitting: false, error: null });
  // A second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  async function submitFields(fields) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setState({ isSubmitting: true, error: null });
    try {
      await submitDraft(itemId, fields);
    } catch (error) {
      isSubmittingRef.current = false;
      setState({ isSubmitting: false, error });
      return;
    }
    haptics.playSuccess();
    // The forms leave the stack, so that Back cannot return to a submitted report.
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: 'Confirmation', params: { itemId } }],
    });
  }

  return { submitFields, ...state };
}
