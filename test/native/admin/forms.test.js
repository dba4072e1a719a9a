import { screen } from '@testing-library/react-native';

import NewUserScreen from '../../../app/screens/admin/new-user.js';
import PasswordResetScreen from '../../../app/screens/admin/password-reset.js';
import SchoolFormScreen from '../../../app/screens/admin/school-form.js';
import UpazilaFormScreen from '../../../app/screens/admin/upazila-form.js';
import UserProfileScreen from '../../../app/screens/admin/user-profile.js';
import UserTransferScreen from '../../../app/screens/admin/user-transfer.js';
import { REGISTERED_SCHOOL as school, REGISTERED_TEACHER as user } from '../fakes/admin.js';
import { fillFields, renderAdminScreen } from '../support/admin.js';
import { findAndPressButton } from '../support/queries.js';
import { AREAS } from '../support/records.js';

describe('the school form', () => {
  const renderEditForm = (methods) =>
    renderAdminScreen(SchoolFormScreen, { params: { school }, methods });

  it('sends nothing while a field is invalid', async () => {
    const { admin } = await renderEditForm();
    await fillFields({ EIIN: '12345' });
    await findAndPressButton('Save');
    expect(screen.getByText('Enter a 6-digit number.')).toBeOnTheScreen();
    expect(admin.updateSchool).not.toHaveBeenCalled();
  });

  it('names the school that already has the EIIN', async () => {
    const error = { code: 'eiin_taken', details: { field: 'eiin', ownerName: 'Padma School' } };
    await renderEditForm({ updateSchool: jest.fn().mockRejectedValue(error) });
    await findAndPressButton('Save');
    expect(
      await screen.findByText('This number already belongs to Padma School.'),
    ).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const updateSchool = jest.fn().mockRejectedValue({ code: 'server_error' });
    const { navigation } = await renderEditForm({ updateSchool });
    await fillFields({ 'Name in English': 'Padma School' });
    await findAndPressButton('Save');
    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('Padma School');
    expect(navigation.goBack).not.toHaveBeenCalled();
  });

  it('sends only the fields that changed', async () => {
    const { admin } = await renderEditForm();
    await fillFields({ 'Multimedia classrooms': '৩' });
    await findAndPressButton('Save');
    expect(admin.updateSchool).toHaveBeenCalledWith({ schoolId: school.id, mmcCount: 3 });
  });

  it('splits a pasted pair of coordinates', async () => {
    await renderEditForm();
    await fillFields({ Latitude: '23.8583, 90.2667' });
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('23.8583');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('90.2667');
  });
});

describe('the upazila form', () => {
  it('renames the given upazila', async () => {
    const { admin } = await renderAdminScreen(UpazilaFormScreen, { params: { upazila: AREAS[2] } });
    await fillFields({ 'Name in English': ' Savar Sadar ' });
    await findAndPressButton('Save');
    expect(admin.renameUpazila).toHaveBeenCalledWith({
      areaId: 'savar',
      name: 'Savar Sadar',
      nameBn: 'সাভার',
    });
  });
});

describe('the new user form', () => {
  it("requires a teacher's school", async () => {
    await renderAdminScreen(NewUserScreen);
    await fillFields({ Name: 'Abdul Karim', 'Mobile number': '01812345678' });
    await findAndPressButton('Save');
    expect(screen.getByText('Choose the teacher’s school.')).toBeOnTheScreen();
  });

  it('retries with the same user id after the connection fails', async () => {
    const createUser = jest.fn().mockRejectedValueOnce({ code: 'timeout' }).mockResolvedValue({});
    await renderAdminScreen(NewUserScreen, { params: { school }, methods: { createUser } });
    await fillFields({ Name: 'Abdul Karim', 'Mobile number': '০১৮১২-৩৪৫৬৭৮' });
    await findAndPressButton('Save');
    await findAndPressButton('Retry');
    const [[firstInput], [secondInput]] = createUser.mock.calls;
    expect(firstInput.userId).toEqual(expect.any(String));
    expect(secondInput).toEqual(firstInput);
  });
});

describe('the user details form', () => {
  it('sends only the fields that changed', async () => {
    const { admin } = await renderAdminScreen(UserProfileScreen, { params: { user } });
    await fillFields({ Name: 'Rahima Begum' });
    await findAndPressButton('Save');
    expect(admin.updateUser).toHaveBeenCalledWith({ userId: user.id, name: 'Rahima Begum' });
  });
});

describe('the transfer form', () => {
  it('replaces an upazila with the district that contains it', async () => {
    const officer = { ...user, role: 'officer', school: null, schoolId: null, areaIds: ['savar'] };
    const { admin } = await renderAdminScreen(UserTransferScreen, { params: { user: officer } });
    await findAndPressButton('Add an area');
    await fillFields({ 'Search areas': 'ঢাকা' });
    await findAndPressButton('Dhaka district');
    await findAndPressButton('Confirm change');
    expect(admin.updateUser).toHaveBeenCalledWith({
      userId: user.id,
      role: 'officer',
      schoolId: null,
      areaIds: ['dhaka'],
    });
  });
});

describe('the password reset form', () => {
  it('sends nothing for a short password', async () => {
    const { admin } = await renderAdminScreen(PasswordResetScreen, { params: { user } });
    await fillFields({ 'New password': 'short' });
    await findAndPressButton('Set new password');
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(admin.resetUserPassword).not.toHaveBeenCalled();
  });
});
