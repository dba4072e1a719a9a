import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createFilePicker } from '../../../app/services/device/file-picker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const { pickFile } = createFilePicker();

// The picker's own `size` is optional, so the asset here has none.
function mockChosenFile(overrides) {
  const file = {
    size: 4,
    base64: jest.fn(async () => 'RUlJTg=='),
    delete: jest.fn(),
    ...overrides,
  };
  const assets = [{ name: 'schools.csv', uri: 'file:///cache/DocumentPicker/1.csv' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  File.mockImplementation(() => file);
  return file;
}

test("returns the original name and the content of the picker's copy", async () => {
  mockChosenFile();
  expect(await pickFile()).toEqual({ name: 'schools.csv', base64: 'RUlJTg==' });
  expect(File).toHaveBeenLastCalledWith('file:///cache/DocumentPicker/1.csv');
});

test('requests a copy, so that the original file is never deleted', async () => {
  mockChosenFile();
  await pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
});

test('deletes the copy after reading it', async () => {
  const file = mockChosenFile();
  await pickFile();
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('rejects a file over the limit without reading it', async () => {
  const file = mockChosenFile({ size: 6 * 1024 * 1024 });
  await expect(pickFile()).rejects.toMatchObject({ code: 'import_file_too_large' });
  expect(file.base64).not.toHaveBeenCalled();
});

test("converts a provider's failure to a CodedError", async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document.'));
  await expect(pickFile()).rejects.toMatchObject({ code: 'import_file_unreadable' });
});
