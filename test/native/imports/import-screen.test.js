import { screen } from '@testing-library/react-native';

import ImportScreen from '../../../app/screens/admin/import.js';
import { enterText, pressButton, selectOption } from '../support/queries.js';
import { ADMIN } from '../support/records.js';
import { renderScreen } from '../support/render.js';

function buildEntries(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    rowNumber: index + 2,
    sheetName: null,
    cells: { eiin: String(900100 + index), name: `School ${index}` },
    status: 'new',
    cause: null,
    changes: [],
    ...overrides,
  }));
}

function buildPreview({ entries = buildEntries(2), ...overrides }) {
  const defaultedCounts = { mmcCount: 0, level: 0 };
  return {
    rowCount: entries.length,
    mergedRowCount: 0,
    defaultedCounts,
    unmatchedAreas: [],
    entries,
    ...overrides,
  };
}

function buildUnmatchedArea(name, suggestedName = null) {
  const parent = { name: 'Dhaka', nameBn: 'ঢাকা' };
  const candidates = [{ name: 'Savar', nameBn: null }];
  return {
    type: 'upazila',
    parentId: 'dhaka',
    parent,
    name,
    rowCount: 1,
    suggestedName,
    isAnswered: false,
    targetName: null,
    candidates,
  };
}

/** Opens the screen and chooses a file. `previewImport` settles with `responses` in order. */
async function chooseFile(responses, { subject = 'schools', language = 'en' } = {}) {
  const { services } = await renderScreen(ImportScreen, {
    user: ADMIN,
    params: { subject },
    language,
  });
  for (const response of responses) {
    if (response.code) services.imports.previewImport.mockRejectedValueOnce(response);
    else services.imports.previewImport.mockResolvedValueOnce(buildPreview(response));
  }
  await pressButton(language === 'en' ? 'Choose file' : 'ফাইল বাছুন');
  return services.imports;
}

const getLastOptions = (requestMock) => requestMock.mock.lastCall[0].options;

test('explains how to save a file that is not UTF-8', async () => {
  await chooseFile([{ code: 'import_not_utf8' }]);
  expect(screen.getByText(/choose Save As, then "CSV UTF-8"/)).toBeOnTheScreen();
});

test('sends the same file again after a network failure', async () => {
  await chooseFile([{ code: 'network_unavailable' }, {}]);
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeOnTheScreen();
});

describe('defaults', () => {
  const preview = { defaultedCounts: { mmcCount: 2, level: 1 } };

  test('are sent with the import', async () => {
    const imports = await chooseFile([preview, preview]);
    await enterText('Multimedia classrooms', '২');
    await pressButton('Secondary');
    await pressButton('Continue');
    await pressButton('Import 2 rows');
    expect(getLastOptions(imports.importEntries).defaults).toEqual({
      mmcCount: 2,
      level: 'secondary',
    });
  });

  test('are required before the preview', async () => {
    const imports = await chooseFile([preview]);
    await pressButton('Continue');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(imports.previewImport).toHaveBeenCalledTimes(1);
  });
});

describe('unmatched areas', () => {
  const unmatchedAreas = [buildUnmatchedArea('Dohar'), buildUnmatchedArea('Sabar', 'Savar')];

  async function submitChoices(makeChoices) {
    const imports = await chooseFile([{ unmatchedAreas }, {}]);
    await makeChoices();
    await pressButton('Continue');
    return getLastOptions(imports.previewImport).areaChoices.map(({ targetName }) => targetName);
  }

  test('are created together, except one that resembles a stored area', async () => {
    expect(await submitChoices(() => pressButton(/Create all/))).toEqual(['Dohar', null]);
  });

  test('take a suggestion only when the admin accepts it', async () => {
    expect(await submitChoices(() => pressButton('Did you mean Savar?'))).toEqual([null, 'Savar']);
  });

  test('can be mapped to any area of their district', async () => {
    const targetNames = await submitChoices(async () => {
      await pressButton('Dohar, Dhaka');
      await selectOption('Savar');
    });
    expect(targetNames).toEqual(['Savar', null]);
  });
});

test('shows the row number and cause of a rejection in Bangla', async () => {
  const cause = { code: 'missing_value', column: 'district' };
  await chooseFile([{ entries: buildEntries(1, { status: 'rejected', cause }) }], {
    language: 'bn',
  });
  expect(screen.getByText(/^সারি ২/)).toBeOnTheScreen();
  expect(screen.getByText('জেলা ঘরটি ফাঁকা।')).toBeOnTheScreen();
});

describe('a registered school that differs', () => {
  const changes = [{ field: 'mmcCount', from: 3, to: 5 }];
  const [skippedPreview, changedPreview] = ['skipped', 'changed'].map((status) => ({
    entries: buildEntries(1, { status, changes }),
  }));

  test('is listed with its difference', async () => {
    await chooseFile([skippedPreview]);
    expect(screen.getByText('Multimedia classrooms: 3 → 5')).toBeOnTheScreen();
  });

  test('has no Import button while it is skipped', async () => {
    await chooseFile([skippedPreview]);
    expect(screen.getByRole('radio', { name: 'Skip' })).toBeChecked();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  test('is updated when the admin selects Update', async () => {
    const imports = await chooseFile([skippedPreview, changedPreview]);
    await selectOption('Update');
    await pressButton('Import 1 row');
    expect(getLastOptions(imports.importEntries).updatesExisting).toBe(true);
  });

  test('stays skipped when the new preview fails', async () => {
    await chooseFile([skippedPreview, { code: 'timeout' }]);
    await selectOption('Update');
    expect(screen.getByRole('radio', { name: 'Skip' })).toBeChecked();
  });
});

describe('an import whose second batch fails', () => {
  async function startImport() {
    const imports = await chooseFile([{ entries: buildEntries(120) }], { subject: 'users' });
    imports.importEntries
      .mockImplementationOnce(async ({ entries }) => entries)
      .mockRejectedValueOnce({ code: 'network_unavailable' });
    await pressButton('Import 120 rows');
    return imports;
  }

  test('counts only the rows that the server confirmed', async () => {
    await startImport();
    expect(screen.getByRole('progressbar', { name: '50 of 120 rows' })).toBeOnTheScreen();
  });

  test('continues with that batch', async () => {
    const imports = await startImport();
    await pressButton('Continue import');
    const firstRowNumbers = imports.importEntries.mock.calls.map(
      ([{ entries }]) => entries[0].rowNumber,
    );
    expect(firstRowNumbers).toEqual([2, 52, 52, 102]);
    expect(screen.getByText('120 added, 0 updated')).toBeOnTheScreen();
  });
});

test("summarizes the server's results, not the preview", async () => {
  const imports = await chooseFile([{}]);
  const [firstEntry, secondEntry] = buildEntries(2);
  imports.importEntries.mockResolvedValueOnce([firstEntry, { ...secondEntry, status: 'skipped' }]);
  await pressButton('Import 2 rows');
  expect(screen.getByText('1 added, 0 updated')).toBeOnTheScreen();
});
