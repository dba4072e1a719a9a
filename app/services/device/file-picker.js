import { checkImportFileSize, CodedError, IMPORT_LIMITS } from '@pathchitra/functions/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

async function readAsset({ name, uri }) {
  const file = new File(uri);
  try {
    checkImportFileSize(file.size, IMPORT_LIMITS.app);
    return { name, base64: await file.base64() };
  } finally {
    // This is the picker's copy, and a list of users holds phone numbers.
    file.delete();
  }
}

/** Returns the system's file picker. */
export function createFilePicker() {
  return {
    /** Returns the chosen list as `{ name, base64 }`, or null when the user cancels. */
    async pickFile() {
      try {
        // No type filter: Android providers report CSV under several MIME types, or under none.
        const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        return canceled ? null : await readAsset(assets[0]);
      } catch (error) {
        if (error instanceof CodedError) throw error;
        throw new CodedError('import_file_unreadable', error.message);
      }
    },
  };
}
