import { useState } from 'react';

import { useServices } from '../useServices.js';

const INITIAL_STATE = {
  file: null,
  options: { defaults: {}, areaChoices: [], updatesExisting: false },
  preview: null,
  isLoading: false,
  error: null,
};

/**
 * Holds the chosen `file`, the admin's `options` and the server's `preview` of them. `options`
 * change only together with `preview`, so an import does what was last shown.
 */
export function useImportPreview(subject) {
  const { filePicker, imports } = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

  async function loadPreview(file, options) {
    updateState({ file, isLoading: true, error: null });
    try {
      const preview = await imports.previewImport({ subject, base64: file.base64, options });
      updateState({ options, preview, isLoading: false });
      return true;
    } catch (error) {
      updateState({ error, isLoading: false });
      return false;
    }
  }

  async function pickFile() {
    try {
      const file = await filePicker.pickFile();
      if (file) await loadPreview(file, INITIAL_STATE.options);
    } catch (error) {
      setState({ ...INITIAL_STATE, error });
    }
  }

  return {
    ...state,
    subject,
    pickFile,
    clearFile: () => setState(INITIAL_STATE),
    /** Previews the file again, and resolves to whether that succeeded. */
    changeOptions: (changes) => loadPreview(state.file, { ...state.options, ...changes }),
  };
}
