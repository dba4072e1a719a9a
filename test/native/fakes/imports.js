/** A picker that returns one file, and a server that writes every row as it was previewed. */
export function createImportsFakes() {
  return {
    filePicker: { pickFile: jest.fn(async () => ({ name: 'list.csv', base64: 'RUlJTg==' })) },
    imports: {
      previewImport: jest.fn(),
      importEntries: jest.fn(async ({ entries }) => entries),
    },
  };
}
