import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../utils/toast.js';
import { useOutboxItem } from './useOutboxItem.js';
import { useUserOutbox } from './useUserOutbox.js';

/**
 * Returns a draft and its react-hook-form `form`, which starts from the saved values and saves each
 * change. `defaultValues` names every field of the form. With `fieldName`, the values are kept
 * under that one field of the draft.
 */
export function useDraftForm({ itemId, schema, defaultValues, fieldName }) {
  const { t } = useTranslation();
  const { updateDraft } = useUserOutbox();
  const item = useOutboxItem(itemId);
  const savedValues = fieldName ? item?.fields[fieldName] : item?.fields;
  const form = useForm({
    resolver: zodResolver(schema),
    // Only this form's own fields, or it would write back a stale copy of another step's values.
    defaultValues: Object.fromEntries(
      Object.entries(defaultValues).map(([name, value]) => [name, savedValues?.[name] ?? value]),
    ),
  });
  const { subscribe } = form;

  useEffect(() => {
    let isFailureShown = false;

    async function saveValues({ values }) {
      // The form mutates its values, and Redux freezes whatever it is given.
      const valuesCopy = structuredClone(values);
      try {
        await updateDraft(itemId, fieldName ? { [fieldName]: valuesCopy } : valuesCopy);
        isFailureShown = false;
      } catch {
        if (!isFailureShown) showToast(t('outbox.draftNotSaved'), 'danger');
        isFailureShown = true;
      }
    }

    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [subscribe, updateDraft, itemId, fieldName, t]);

  return { item, form };
}
