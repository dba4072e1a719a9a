import { checkImportFileSize, IMPORT_LIMITS } from '@pathchitra/functions/domain';
import { getDocumentAsync } from 'expo-document-picker';

/** The file picker for a browser, where expo-file-system cannot read the chosen file. */
export function createBrowserFilePicker() {
  return {
    async pickFile() {
      const { canceled, assets } = await getDocumentAsync({ base64: true });
      if (canceled) return null;
      const [{ name, size, base64: dataUrl }] = assets;
      checkImportFileSize(size, IMPORT_LIMITS.app);
      return { name, base64: dataUrl.split(',')[1] ?? '' };
    },
  };
}
