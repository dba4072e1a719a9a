import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Prevents the removal of the screen while `hasChanges` is true. Pass the result to
 * DiscardDialog as `guard`, and call `allowLeaving()` before navigating away after a save.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    keepEditing: () => setPendingAction(null),
    discardChanges() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
