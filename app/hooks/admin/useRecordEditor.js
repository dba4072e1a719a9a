import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../utils/toast.js';
import { useDiscardGuard } from '../useDiscardGuard.js';
import { useOnlineAction } from '../useOnlineAction.js';

/**
 * Runs a form that is saved on the server. `saveValues` returns the promise of an RTK mutation.
 * After a success it calls `onSaved(reply)`, which by default goes back; after a failure the form
 * stays as typed. A value that is already in use is reported at its field, with `errorValues`.
 */
export function useRecordEditor({ schema, defaultValues, saveValues, successMessage, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(values) {
    const { data, error } = await saveValues(values);
    const field = error?.details.field;
    if (field) form.setError(field, { message: `errors.${error.code}` }, { shouldFocus: true });
    if (error) throw error;

    showToast(successMessage);
    guard.allowLeaving();
    // The user may have left during a slow save.
    if (!navigation.isFocused()) return;
    if (onSaved) onSaved(data);
    else navigation.goBack();
  }

  // A picker cannot take the focus, so its error may be outside the visible part of the form.
  function reportInvalidFields() {
    showToast(t('admin.validation.summary'), 'warning');
  }

  const action = useOnlineAction(saveAndLeave);
  const errorValues = action.error?.details;
  return {
    form,
    guard,
    submitForm: form.handleSubmit(action.runAction, reportInvalidFields),
    isSaving: action.isRunning,
    error: errorValues?.field ? null : action.error,
    errorValues,
  };
}
