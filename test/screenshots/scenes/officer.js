import { drawClassroomPicture } from '../../../dev/seed/classroom-picture.js';
import { TEST_SCHOOL_EIIN } from '../../../dev/seed/school-data.js';
import { setSchoolClosed } from '../../../functions/src/schools/schools.js';
import { replaceCameraPicture, takePhoto } from '../../e2e/pages/capture.js';
import { getButton, pressButton, selectRadio } from '../../e2e/pages/controls.js';
import {
  continueToEvaluation,
  rateCriteria,
  searchEiin,
  startVisit,
  waitForSavedSchools,
} from '../../e2e/pages/officer.js';
import { signIn } from '../../support/chromium.js';
import {
  createArea,
  createSchool,
  createUser,
  fetchStoredRecord,
} from '../../support/factories.js';
import { serverContext } from '../../support/server.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

const OFFICER = { username: 'officer' };

async function playHome(page) {
  await waitForSavedSchools(page);
  await captureSheet(page, 'officer-home');
  await searchEiin(page, '12345');
  await captureSheet(page, 'officer-search-invalid');
  await searchEiin(page, '000001');
  await captureSheet(page, 'officer-search-not-found', 'No school with this number');
}

async function playSchoolList(page) {
  await pressButton(page, /My schools/);
  await captureSheet(page, 'officer-schools');
  await page.getByRole('searchbox').fill('muktijodha karim');
  await captureSheet(page, 'officer-schools-search');
  await page.getByRole('searchbox').fill('xylophone');
  await captureSheet(page, 'officer-schools-no-match');
  await pressButton(page, 'Back');
}

async function playOutsideSchool(page, school) {
  const resumeService = await stallService(page, 'schools.fetchSchool');
  const { docs } = await serverContext.db.collection('schools').where('areaId', '==', 'paba').get();
  await searchEiin(page, docs[0].get('eiin'));
  await getButton(page, 'Back').waitFor();
  await captureSheet(page, 'officer-school-loading');
  await pressButton(page, 'Back');
  await resumeService();

  const restoreService = await failService(page, 'schools.fetchSchool');
  await searchEiin(page, school.eiin);
  await getButton(page, 'Retry').waitFor();
  await captureSheet(page, 'officer-school-error');
  await restoreService();
  await pressButton(page, 'Retry');
  await captureSheet(page, 'officer-school-outside-closed', 'Teknaf');
  await pressButton(page, 'Back');
}

async function playVisit({ page, setOffline, restartApp }) {
  await searchEiin(page, TEST_SCHOOL_EIIN);
  await getButton(page, 'Open the report').waitFor();
  await captureSheet(page, 'officer-school');
  await replaceCameraPicture(page, await drawClassroomPicture({ width: 1600 }));
  await startVisit(page);
  await takePhoto(page);
  await getButton(page, 'Submit').waitFor();
  await captureSheet(page, 'officer-visit');
  await continueToEvaluation(page, { activeCount: 3 });
  await captureSheet(page, 'officer-visit-error');
  await continueToEvaluation(page, { activeCount: 2 });
  await rateCriteria(page, [5, 4]);
  await captureSheet(page, 'officer-evaluation');
  await pressButton(page, 'Submit');
  await captureSheet(page, 'officer-evaluation-missing');
  await rateCriteria(page, [4, 3, 5, 4, 4, 3], 2);
  await page.getByRole('textbox', { name: 'Suggestions' }).fill('Let pairs discuss each slide.');
  await setOffline(true);
  await captureSheet(page, 'officer-evaluation-complete');

  await restartApp();
  await waitForSavedSchools(page);
  await captureSheet(page, 'officer-home-draft');
  await pressButton(page, /Draft/);
  await selectRadio(page, 'No class');
  await captureSheet(page, 'officer-visit-no-class');
  await continueToEvaluation(page, { activeCount: 2 });
  await pressButton(page, 'Submit');
  await pressButton(page, 'Save for later');

  await restartApp();
  await waitForSavedSchools(page);
  await captureSheet(page, 'officer-home-offline');
  await searchEiin(page, TEST_SCHOOL_EIIN);
  await page.getByText('Let pairs discuss').scrollIntoViewIfNeeded();
  await captureSheet(page, 'officer-school-offline');
}

async function playFirstDownload(user) {
  const { page, restartApp, closeApp } = await openApp();
  await stallService(page, 'schools.fetchSchoolChanges');
  await signIn(page, user);
  await captureSheet(page, 'officer-home-loading');
  await restartApp();
  await captureSheet(page, 'officer-home-empty', 'No schools in your areas');
  await closeApp();

  const failingApp = await openApp();
  await failService(failingApp.page, 'schools.fetchSchoolChanges', 'network_unavailable');
  await signIn(failingApp.page, user);
  await captureSheet(failingApp.page, 'officer-home-error');
  await failingApp.closeApp();
}

export default async function playOfficerScenes() {
  const parent = await fetchStoredRecord('areas', 'coxs-bazar');
  const upazila = await createArea({ type: 'upazila', parent, name: 'Teknaf', nameBn: 'টেকনাফ' });
  const school = await createSchool(upazila, { name: 'Jhinuk High School', nameBn: null });
  await setSchoolClosed(serverContext, null, { schoolId: school.id, isClosed: true });

  const app = await openApp({ user: OFFICER });
  await playHome(app.page);
  await playSchoolList(app.page);
  await playOutsideSchool(app.page, school);
  await playVisit(app);
  await app.closeApp();
  await playFirstDownload(
    await createUser({ role: 'officer', name: 'Anwar Hossain', areaIds: [upazila.id] }),
  );
}
