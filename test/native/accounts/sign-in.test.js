import { act, fireEvent, screen } from '@testing-library/react-native';

import ChangePassword from '../../../app/screens/auth/change-password.js';
import CodeSignIn from '../../../app/screens/auth/code-sign-in.js';
import SignInAgain from '../../../app/screens/auth/sign-in-again.js';
import SignIn from '../../../app/screens/auth/sign-in.js';
import { OFFLINE_ERROR } from '../support/errors.js';
import { enterText, findAndPressButton, pressButton, queryHeading } from '../support/queries.js';
import { DEFAULT_USER, NOW_MS } from '../support/records.js';
import { renderScreen } from '../support/render.js';

const { phone } = DEFAULT_USER;

describe('Sign in', () => {
  async function renderFilledForm(identifier = 'rahima') {
    const { services, navigation } = await renderScreen(SignIn, { user: null });
    await enterText('Phone number or username', identifier);
    await enterText('Password', 'shapla2027');
    return { ...services, navigation };
  }

  async function submitWrongPassword() {
    const { session } = await renderFilledForm();
    session.signInWithPassword.mockRejectedValue({ code: 'invalid_credentials' });
    await pressButton('Sign in');
  }

  it('shows an inline error for a wrong password', async () => {
    await submitWrongPassword();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Wrong phone number, username or password.',
    );
  });

  it('keeps the input after a wrong password', async () => {
    await submitWrongPassword();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('shapla2027');
  });

  it('does not send an incomplete phone number', async () => {
    const { session } = await renderFilledForm('01712');
    await pressButton('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent(/11-digit mobile number/);
    expect(session.signInWithPassword).not.toHaveBeenCalled();
  });

  it('shows the no-internet dialog, and no inline error, when the server is unreachable', async () => {
    const { session } = await renderFilledForm();
    session.signInWithPassword.mockRejectedValue(OFFLINE_ERROR);
    await pressButton('Sign in');
    expect(queryHeading('No internet connection')).toBeOnTheScreen();
    expect(screen.queryByRole('alert', { includeHiddenElements: true })).toBeNull();
  });

  it('sends one request when the return key is pressed during a sign-in', async () => {
    const { session } = await renderFilledForm();
    session.signInWithPassword.mockReturnValue(new Promise(() => {}));
    for (let index = 0; index < 2; index += 1) {
      await act(async () => {
        fireEvent(screen.getByLabelText('Password'), 'submitEditing');
      });
    }
    expect(session.signInWithPassword).toHaveBeenCalledTimes(1);
  });

  it('passes a typed phone number to "Forgot password?"', async () => {
    const { navigation } = await renderFilledForm('০১৭১২৩৪৫৬৭৮');
    await pressButton('Forgot password?');
    expect(navigation.navigate).toHaveBeenCalledWith('CodeSignIn', { phone, resetsPassword: true });
  });

  it('changes the language before sign-in', async () => {
    const { preferences } = await renderFilledForm();
    await pressButton('বাংলা');
    expect(preferences.getState().language).toBe('bn');
  });
});

describe('Sign in by SMS', () => {
  async function renderCodeStep(params) {
    const { services } = await renderScreen(CodeSignIn, {
      user: null,
      params: { phone, ...params },
    });
    await pressButton('Send code');
    return services;
  }

  it('marks the code field for SMS autofill', async () => {
    await renderCodeStep();
    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in as soon as six digits of either script are entered', async () => {
    const { account, session } = await renderCodeStep();
    await enterText('6-digit code', '১২৩ 456');
    expect(account.verifyLoginCode).toHaveBeenCalledWith({ phone, code: '123456' });
    expect(session.signInWithToken).toHaveBeenCalledWith({ customToken: 'token' });
  });

  it('shows the remaining attempts after a wrong code', async () => {
    const { account } = await renderCodeStep();
    const details = { remainingAttemptCount: 4 };
    account.verifyLoginCode.mockRejectedValue({ code: 'login_code_incorrect', details });
    await enterText('6-digit code', '000000');
    expect(screen.getByRole('alert')).toHaveTextContent('Wrong code. Tries left: 4.');
  });

  it('does not verify the code again on Retry when the connection failed afterwards', async () => {
    const { account, session } = await renderCodeStep();
    session.signInWithToken.mockRejectedValueOnce(OFFLINE_ERROR);
    await enterText('6-digit code', '123456');
    await pressButton('Retry');
    expect(account.verifyLoginCode).toHaveBeenCalledTimes(1);
    expect(session.signInWithToken).toHaveBeenCalledTimes(2);
  });

  it('offers a new code only after the countdown', async () => {
    const { account, clock } = await renderCodeStep();
    expect(screen.getByText('You can ask for a new code in 60 seconds.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    clock.now = () => NOW_MS + 60_000;
    await findAndPressButton('Send a new code');
    expect(account.requestLoginCode).toHaveBeenCalledTimes(2);
  });

  it('sets a new password for a user who forgot theirs', async () => {
    const { session } = await renderCodeStep({ resetsPassword: true });
    await enterText('6-digit code', '123456');
    await enterText('New password', 'shapla2027');
    await pressButton('Save password');
    expect(session.signInWithToken).toHaveBeenCalledWith({
      customToken: 'token',
      newPassword: 'shapla2027',
    });
  });

  it('lets a user without a password decline to set one', async () => {
    const { account, session } = await renderCodeStep();
    account.verifyLoginCode.mockResolvedValue({ customToken: 'token', hasPassword: false });
    await enterText('6-digit code', '123456');
    await pressButton('Not now');
    expect(session.signInWithToken.mock.calls).toEqual([[{ customToken: 'token' }]]);
  });
});

describe('Sign in again', () => {
  it('signs in the same user and returns to the app', async () => {
    const { services, navigation } = await renderScreen(SignInAgain);
    await enterText('Password', 'shapla2027');
    await pressButton('Sign in');
    expect(services.session.signInWithPassword).toHaveBeenCalledWith({
      identifier: 'rahima',
      password: 'shapla2027',
    });
    expect(navigation.popToTop).toHaveBeenCalled();
  });
});

describe('Change password', () => {
  async function submitChange(newPassword, services) {
    const result = await renderScreen(ChangePassword, { services });
    await enterText('Current password', 'shapla2027');
    await enterText('New password', newPassword);
    await pressButton('Save password');
    return result;
  }

  it('rejects a new password of seven characters', async () => {
    const { services } = await submitChange('1234567');
    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
    expect(services.account.changePassword).not.toHaveBeenCalled();
  });

  it('stays open when the current password is wrong', async () => {
    const changePassword = jest.fn().mockRejectedValue({ code: 'incorrect_password' });
    const { navigation } = await submitChange('doyel-2028', { account: { changePassword } });
    expect(screen.getByRole('alert')).toHaveTextContent('This is not your current password.');
    expect(navigation.goBack).not.toHaveBeenCalled();
  });

  it('saves the new password and closes', async () => {
    const { services, navigation } = await submitChange('doyel-2028');
    expect(services.account.changePassword).toHaveBeenCalledWith({
      currentPassword: 'shapla2027',
      newPassword: 'doyel-2028',
    });
    expect(navigation.goBack).toHaveBeenCalled();
  });
});
