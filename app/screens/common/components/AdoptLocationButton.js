import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Dialog from '../../../components/Dialog.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import { useGetSchoolEntryQuery } from '../../../store/officer-api.js';
import { useAdoptVisitLocationMutation } from '../../../store/review-api.js';
import { showToast } from '../../../utils/toast.js';

/** Offers a visit's position as its school's, while the school still has none. */
export default function AdoptLocationButton({ report }) {
  const { t } = useTranslation();
  const { data: school } = useGetSchoolEntryQuery(report.schoolId);
  const [adoptVisitLocation, { error, isLoading }] = useAdoptVisitLocationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  if (school?.lat !== null) return null;

  async function adoptLocation() {
    closeDialog();
    const result = await adoptVisitLocation(report.id);
    if (result.data) showToast(t('review.adopt.done'));
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon="map-marker-plus-outline"
        label={t('review.adopt.action')}
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="map-marker-plus-outline"
        title={t('review.adopt.question')}
        message={t('review.adopt.consequence')}
        actions={[
          { label: t('common.save'), onPress: adoptLocation },
          { label: t('common.cancel'), onPress: closeDialog },
        ]}
        onClose={closeDialog}
      />
    </>
  );
}
