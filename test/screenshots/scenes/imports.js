import { pressButton, scrollToText, selectRadio } from '../../e2e/pages/controls.js';
import { chooseList, submitDefaults } from '../../e2e/pages/imports.js';
import { createEiin, createPhone } from '../../support/factories.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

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

async function playFileStates(page) {
  await captureSheet(page, 'import-file');

  const resumeService = await stallService(page, 'imports.previewImport');
  await chooseList(page, buildSchoolLines(), FILE_NAME);
  await captureSheet(page, 'import-file-loading');
  await resumeService();
  await pressButton(page, 'Back');
  await pressButton(page, 'Import schools');

  const restoreService = await failService(page, 'imports.previewImport', 'network_unavailable');
  await chooseList(page, buildSchoolLines(), FILE_NAME);
  await captureSheet(page, 'import-file-offline');
  await restoreService();

  await chooseList(page, ['EIIN,Name,Thana', '900101,Padma High School,Savar'], FILE_NAME);
  await captureSheet(page, 'import-file-error', 'Accepted headers');
}

async function playQuestions(page) {
  await chooseList(page, buildSchoolLines(), FILE_NAME);
  await captureSheet(page, 'import-defaults', 'Fill in missing details');
  await submitDefaults(page, { mmcCount: '2', level: 'Secondary' });

  await captureSheet(page, 'import-areas', 'Match area names');
  await pressButton(page, /^Create all/);
  await pressButton(page, 'Keranigang, Dhaka');
  await captureSheet(page, 'import-area-options');
  await selectRadio(page, 'Keraniganj');
  await pressButton(page, 'Continue');
}

async function playRun(page) {
  await captureSheet(page, 'import-preview', 'Check before importing');
  await scrollToText(page, 'Schools already registered');
  await captureSheet(page, 'import-preview-rejected');
  await pressButton(page, 'Skipped');
  await captureSheet(page, 'import-preview-skipped');

  await failService(page, 'imports.importEntries', 'network_unavailable');
  await pressButton(page, /^Import \d+ rows$/);
  await captureSheet(page, 'import-interrupted');
  await stallService(page, 'imports.importEntries');
  await pressButton(page, 'Continue import');
  await captureSheet(page, 'import-progress');
  await pressButton(page, 'Back');
  await captureSheet(page, 'import-leave');
  await pressButton(page, 'Leave');
}

async function playUserImport(page) {
  await pressButton(page, 'Import users');
  await captureSheet(page, 'import-users-file');
  await chooseList(page, [
    'Name,Mobile,EIIN',
    `Sumaiya Akter,${createPhone()},108472`,
    'Abdul Karim,1.71235E+09,108472',
  ]);
  await pressButton(page, 'Import 1 row');
  await captureSheet(page, 'import-users-result', 'Import finished');
}

export default async function playImportScenes() {
  const { page, restartApp } = await openApp({ user: { username: 'admin' } });
  await pressButton(page, 'Import schools');
  await playFileStates(page);
  await playQuestions(page);
  await playRun(page);
  await restartApp();
  await playUserImport(page);
}
