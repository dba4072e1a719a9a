import { zodResolver } from '@hookform/resolvers/zod';
import { flagReasonSchema, TEXT_LIMITS, z } from '@pathchitra/functions/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ChipGroup from '../../../components/ChipGroup.js';
import DiscardDialog from '../../../components/DiscardDialog.js';
import Sheet from '../../../components/Sheet.js';
import TextField from '../../../components/TextField.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';

const COMMON_REASONS = ['noClass', 'noMultimedia', 'unclearPhoto', 'wrongLocation', 'photoOfPhoto'];

const resolver = zodResolver(z.object({ reason: flagReasonSchema }));

/**
 * Asks for a flag's reason. The text is kept when the sheet closes, so a failed request loses
 * nothing, and leaving the screen with it needs a confirmation unless a decision `isSubmitting`.
 */
export default function FlagSheet({ isVisible, isSubmitting, onFlag, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason: '' } });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const guard = useDiscardGuard(field.value.trim() !== '' && !isSubmitting);
  const reasonTexts = COMMON_REASONS.map((name) => t(`review.flag.common.${name}`));

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={t('review.flag.title')}
        onClose={onClose}
        footer={
          <Button
            icon="flag-outline"
            label={t('review.flag.confirm')}
            onPress={handleSubmit(({ reason }) => onFlag(reason))}
          />
        }
      >
        <TextField
          multiline
          label={t('review.flag.reason')}
          placeholder={t('review.flag.placeholder')}
          error={fieldState.error && t('review.flag.reasonRequired')}
          maxLength={TEXT_LIMITS.flagReason}
          value={field.value}
          onChange={field.onChange}
        />
        <ChipGroup
          label={t('review.flag.commonTitle')}
          options={reasonTexts.map((text) => ({ value: text, label: text }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Sheet>
      <DiscardDialog guard={guard} />
    </>
  );
}
