import { isConnectionError, parseEiin } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useCurrentUser } from '../hooks/useCurrentUser.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useNoInternetDialog } from '../hooks/useNoInternetDialog.js';
import { useFindSchoolByEiinMutation } from '../store/officer-api.js';
import Notice from './Notice.js';
import TextField from './TextField.js';

/** Finds a school by its exact institution number and opens it. */
export default function EiinSearch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: uid } = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const showNoInternetDialog = useNoInternetDialog();
  const [findSchool, result] = useFindSchoolByEiinMutation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const requestRef = useRef(null);

  function handleChange(nextText) {
    requestRef.current?.abort();
    result.reset();
    setIsInvalid(false);
    setText(nextText);
  }

  async function searchSchool() {
    const eiin = parseEiin(text);
    setIsInvalid(!eiin);
    if (!eiin) return;

    requestRef.current?.abort();
    requestRef.current = findSchool({ uid, eiin });
    const { data: school, error } = await requestRef.current;
    // A slow reply must not interrupt whatever the user has opened since.
    if (!navigation.isFocused()) return;
    if (error && isConnectionError(error.code)) showNoInternetDialog({ onRetry: searchSchool });
    if (!school) return;
    Keyboard.dismiss();
    setText('');
    navigation.navigate('SchoolDetail', { schoolId: school.id });
  }

  function getFailureMessage() {
    if (result.isSuccess && !result.data) return t('officer.search.notFound');
    if (!result.error) return null;
    return isConnectionError(result.error.code)
      ? t('officer.search.notSaved')
      : getErrorMessage(result.error);
  }

  const failureMessage = getFailureMessage();
  useAnnouncement(failureMessage);

  return (
    <View style={styles.search}>
      <TextField
        role="searchbox"
        label={t('officer.search.label')}
        placeholder={t('officer.search.placeholder')}
        value={text}
        onChange={handleChange}
        onSubmitEditing={searchSchool}
        error={isInvalid ? t('officer.search.invalidEiin') : null}
        hint={result.isLoading ? t('officer.search.searching') : null}
        autoComplete="off"
        inputMode="numeric"
        enterKeyHint="search"
        action={{
          icon: 'magnify',
          label: t('common.search'),
          color: 'onBrand',
          fill: 'brand',
          onPress: searchSchool,
        }}
      />
      {failureMessage && (
        <Notice
          icon="magnify-close"
          message={failureMessage}
          actionLabel={t('common.retry')}
          onPress={searchSchool}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm },
});
