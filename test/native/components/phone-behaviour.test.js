import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { FlatList, Platform, RefreshControl } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import CrashScreen from '../../../app/components/CrashScreen.js';
import PickerField from '../../../app/components/PickerField.js';
import ToastHost from '../../../app/components/ToastHost.js';
import { LIGHT_COLORS } from '../../../app/constants/colors.js';
import { ThemeContext } from '../../../app/contexts/ThemeContext.js';
import { createI18n } from '../../../app/locales/index.js';
import ImportAreasStep from '../../../app/screens/admin/components/ImportAreasStep.js';
import SchoolFormScreen from '../../../app/screens/admin/school-form.js';
import SchoolRecordScreen from '../../../app/screens/admin/school-record.js';
import { renderAdminScreen } from '../support/admin.js';
import { renderScreen } from '../support/render.js';

// The library's Android picker does not render on Jest's iOS preset.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: 'Item' }),
}));

test('shows a toast without sliding when motion is reduced', async () => {
  await renderScreen(() => (
    <ThemeContext value={{ colors: LIGHT_COLORS, isDark: false, isMotionReduced: true }}>
      <ToastHost />
    </ThemeContext>
  ));

  const { animationConfig } = screen.UNSAFE_getByType(Toast).props;
  expect(animationConfig).toEqual({ type: 'timing', duration: 0 });
});

test('keeps the crash screen inside the safe area', async () => {
  await renderScreen(CrashScreen);

  expect(screen.UNSAFE_getByType(SafeAreaView)).toBeTruthy();
});

test("exposes a picker's selection to the screen reader on Android", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const options = [{ value: '7', label: 'Class 7' }];
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PickerField label="Class" options={options} value="7" />
    </I18nextProvider>,
  );
  platform.restore();

  expect(screen.getByText('Class 7')).toBeVisible();
});

test('labels the return key of the latitude field Next', async () => {
  await renderAdminScreen(SchoolFormScreen);

  expect(screen.getByLabelText('Latitude')).toHaveProp('enterKeyHint', 'next');
});

test("fetches a school's teachers again on pull to refresh", async () => {
  const { admin } = await renderAdminScreen(SchoolRecordScreen, {
    params: { schoolId: 'school-1' },
  });
  await screen.findByRole('heading', { name: 'Teachers' });
  admin.fetchUserPage.mockClear();

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(admin.fetchUserPage).toHaveBeenCalledTimes(1);
});

test('keeps the clipped rows of unmatched areas attached, since each hosts a sheet', async () => {
  const importState = { subject: 'schools', preview: { unmatchedAreas: [] } };
  await renderScreen(() => <ImportAreasStep importState={importState} />);

  expect(screen.UNSAFE_getByType(FlatList).props.removeClippedSubviews).toBe(false);
});
