import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useErrorMessage } from '../useErrorMessage.js';
import { useOnlineAction } from '../useOnlineAction.js';

/**
 * Returns a sign-in or password form whose valid values go to `onSubmit`. `fieldsByErrorCode`
 * names the field below which a rejection is shown; any other failure is returned as `error`.
 * `getFieldProps(name)` returns the props for that field's FormField.
 */
export function useAccountForm({ schema, defaultValues, onSubmit, fieldsByErrorCode = {} }) {
  const getErrorMessage = useErrorMessage();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { runAction, isRunning, error, clearError } = useOnlineAction(onSubmit);
  const rejectedFieldName = fieldsByErrorCode[error?.code];

  function getFieldProps(name) {
    const props = { control: form.control, name, onChange: clearError };
    return name === rejectedFieldName ? { ...props, error: getErrorMessage(error) } : props;
  }

  return {
    form,
    getFieldProps,
    submitForm: form.handleSubmit(runAction),
    isSubmitting: isRunning,
    error: rejectedFieldName ? null : error,
    clearError,
  };
}
