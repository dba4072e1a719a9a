import { pressButton } from '../../e2e/pages/admin.js';
import { chooseList, giveDefaults } from '../../e2e/pages/imports.js';
import { createEiin, createPhone } from '../../support/factories.js';

const FILE_NAME = 'Secondary schools of Dhaka district 2027.csv';

function buildSchoolLines() {
  const newLine = `${createEiin()},Padma Girls High School,Dhaka,Savar,Secondary`;
  return [
    'EIIN,Institute Name,District,Thana,Level',
    newLine,
    newLine,
    `${createEiin()},Meghna Technical Institute,Dhaka,NAWABGANJ,Diploma`,
    `${createEiin()},Doel Adarsha High School,Dhaka,Keranigang,Secondary`,
    `${createEiin()},Kadam Model College,Gazipure,Sreepur,Higher Secondary`,
    '108472,Shapla Model School and College,Dhaka,Savar,Combined',
    '10847,Bir Muktijoddha Abdul Karim Memorial Girls High School,Dhaka,Savar,Secondary',
  ];
}

async function scrollToText(page, text) {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

async function captureFileStates(page, { capture, stallService, failService }) {
  await capture(page, 'import-file');

  const resumeService = await stallService(page, 'imports.previewImport');
  await chooseList(page, buildSchoolLines(), FILE_NAME);
  await capture(page, 'import-file-loading');
  await resumeService();
  await pressButton(page, 'Back');
  await pressButton(page, 'Import schools');

  const restoreService = await failService(page, 'imports.previewImport', 'network_unavailable');
  await chooseList(page, buildSchoolLines(), FILE_NAME);
  await capture(page, 'import-file-offline');
  await restoreService();

  await chooseList(page, ['EIIN,Name,Thana', '900101,Padma High School,Savar'], FILE_NAME);
  await page.getByText('Accepted headers').waitFor();
  await capture(page, 'import-file-error');
}

async function captureQuestions(page, { capture }) {
  await chooseList(page, buildSchoolLines(), FILE_NAME);
  await page.getByText('Fill in missing details').waitFor();
  await capture(page, 'import-defaults');
  await giveDefaults(page, { mmcCount: '2', level: 'Secondary' });

  await page.getByText('Match area names').waitFor();
  await capture(page, 'import-areas');
  await pressButton(page, /^Create all/);
  await pressButton(page, 'Keranigang, Dhaka');
  await capture(page, 'import-area-options');
  await page.getByRole('radio', { name: 'Keraniganj' }).click();
  await pressButton(page, 'Continue');
}

async function captureRun(page, { capture, stallService, failService }) {
  await page.getByText('Check before importing').waitFor();
  await capture(page, 'import-preview');
  await scrollToText(page, 'Schools already registered');
  await capture(page, 'import-preview-rejected');
  await pressButton(page, 'Skipped');
  await capture(page, 'import-preview-skipped');

  await failService(page, 'imports.importEntries', 'network_unavailable');
  await pressButton(page, /^Import \d+ rows$/);
  await capture(page, 'import-interrupted');
  await stallService(page, 'imports.importEntries');
  await pressButton(page, 'Continue import');
  await capture(page, 'import-progress');
  await pressButton(page, 'Back');
  await capture(page, 'import-leave');
  await pressButton(page, 'Leave');
}

async function captureUserImport(page, { capture }) {
  await pressButton(page, 'Import users');
  await capture(page, 'import-users-file');
  await chooseList(page, [
    'Name,Mobile,EIIN',
    `Sumaiya Akter,${createPhone()},108472`,
    'Abdul Karim,1.71235E+09,108472',
  ]);
  await pressButton(page, 'Import 1 row');
  await page.getByText('Import finished').waitFor();
  await capture(page, 'import-users-result');
}

export default async function captureImportScenes(tools) {
  const { page, restart } = await tools.openApp({ user: { username: 'admin' } });
  await pressButton(page, 'Import schools');
  await captureFileStates(page, tools);
  await captureQuestions(page, tools);
  await captureRun(page, tools);
  await restart();
  await captureUserImport(page, tools);
}
