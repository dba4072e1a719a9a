import { normalizePhoneNumber, passwordSignInSchema } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import FormField from '../../../components/FormField.js';
import PasswordField from '../../../components/PasswordField.js';
import TextLink from '../../../components/TextLink.js';
import { ITEM_GAP } from '../../../constants/theme.js';
import { useAccountForm } from '../../../hooks/accounts/useAccountForm.js';
import { useServices } from '../../../hooks/useServices.js';

/** The password form and the links to SMS sign-in. With `user`, it asks only for the password. */
export default function SignInForm({ user, onSignedIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const { form, getFieldProps, submitForm, isSubmitting, error } = useAccountForm({
    schema: passwordSignInSchema,
    defaultValues: { identifier: user?.username ?? user?.phone ?? '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    async onSubmit(credentials) {
      await session.signInWithPassword(credentials);
      onSignedIn?.();
    },
  });

  function openCodeSignIn({ resetsPassword }) {
    const phone = normalizePhoneNumber(form.getValues('identifier')) ?? user?.phone;
    navigation.navigate('CodeSignIn', { phone, resetsPassword });
  }

  return (
    <View style={styles.form}>
      {!user && (
        <FormField
          {...getFieldProps('identifier')}
          label={t('accounts.signIn.identifier')}
          icon="account-outline"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"

          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <View>
        <FormField
          {...getFieldProps('password')}
          as={PasswordField}
          label={t('accounts.signIn.password')}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <TextLink
          label={t('accounts.signIn.forgotPassword')}
          onPress={() => openCodeSignIn({ resetsPassword: true })}
          style={styles.forgotLink}
        />
      </View>
      <ErrorNotice error={error} />
      <Button label={t('accounts.signIn.title')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label={t('accounts.signIn.useCode')}
        icon="message-text-outline"
        variant="secondary"
        onPress={() => openCodeSignIn({ resetsPassword: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: ITEM_GAP },
  // The link's touch target already separates it from the button.
  forgotLink: { alignSelf: 'flex-end', marginBottom: -ITEM_GAP },
});
