/** Returns a file picker with one file, and an imports service that accepts every entry. */
export function createImportsFakes() {
  return {
    filePicker: { pickFile: jest.fn(async () => ({ name: 'list.csv', base64: 'RUlJTg==' })) },
    imports: {
      previewImport: jest.fn(),
      importEntries: jest.fn(async ({ entries }) => entries),
    },
  };
}
