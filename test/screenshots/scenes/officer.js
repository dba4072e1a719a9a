import { drawClassroomPicture } from '../../../dev/seed/classroom-picture.js';
import { TEST_SCHOOL_EIIN } from '../../../dev/seed/school-data.js';
import { setSchoolClosed } from '../../../functions/src/schools/schools.js';
import { replaceCameraPicture, takePhoto } from '../../e2e/pages/capture.js';
import {
  continueToEvaluation,
  rateCriteria,
  searchEiin,
  startVisit,
  waitForSavedSchools,
} from '../../e2e/pages/officer.js';
import {
  createArea,
  createSchool,
  createUser,
  fetchStoredRecord,
} from '../../support/factories.js';
import { serverContext } from '../../support/server.js';

const OFFICER = { username: 'officer' };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function playHome(page, { capture }) {
  await waitForSavedSchools(page);
  await capture(page, 'officer-home');
  await searchEiin(page, '12345');
  await capture(page, 'officer-search-invalid');
  await searchEiin(page, '000001');
  await page.getByText('No school with this number').waitFor();
  await capture(page, 'officer-search-not-found');
}

async function playSchoolList(page, { capture }) {
  await getButton(page, /My schools/).click();
  await capture(page, 'officer-schools');
  await page.getByRole('searchbox').fill('muktijodha karim');
  await capture(page, 'officer-schools-search');
  await page.getByRole('searchbox').fill('xylophone');
  await capture(page, 'officer-schools-no-match');
  await getButton(page, 'Back').click();
}

async function playOutsideSchool(page, { capture, failService, stallService }, school) {
  const resumeService = await stallService(page, 'schools.fetchSchool');
  const { docs } = await serverContext.db.collection('schools').where('areaId', '==', 'paba').get();
  await searchEiin(page, docs[0].get('eiin'));
  await getButton(page, 'Back').waitFor();
  await capture(page, 'officer-school-loading');
  await getButton(page, 'Back').click();
  await resumeService();

  const restoreService = await failService(page, 'schools.fetchSchool');
  await searchEiin(page, school.eiin);
  await getButton(page, 'Retry').waitFor();
  await capture(page, 'officer-school-error');
  await restoreService();
  await getButton(page, 'Retry').click();
  await page.getByText('Teknaf').waitFor();
  await capture(page, 'officer-school-outside-closed');
  await getButton(page, 'Back').click();
}

async function playVisit({ page, setOffline, restart }, { capture }) {
  await searchEiin(page, TEST_SCHOOL_EIIN);
  await getButton(page, 'Open the report').waitFor();
  await capture(page, 'officer-school');
  await replaceCameraPicture(page, await drawClassroomPicture({ width: 1600 }));
  await startVisit(page);
  await takePhoto(page);
  await getButton(page, 'Submit').waitFor();
  await capture(page, 'officer-visit');
  await continueToEvaluation(page, { activeCount: 3 });
  await capture(page, 'officer-visit-error');
  await continueToEvaluation(page, { activeCount: 2 });
  await rateCriteria(page, [5, 4]);
  await capture(page, 'officer-evaluation');
  await getButton(page, 'Submit').click();
  await capture(page, 'officer-evaluation-missing');
  await rateCriteria(page, [4, 3, 5, 4, 4, 3], 2);
  await page.getByRole('textbox', { name: 'Suggestions' }).fill('Let pairs discuss each slide.');
  await setOffline(true);
  await capture(page, 'officer-evaluation-complete');

  await restart();
  await waitForSavedSchools(page);
  await capture(page, 'officer-home-draft');
  await getButton(page, /Draft/).click();
  await page.getByRole('radio', { name: 'No class' }).click();
  await capture(page, 'officer-visit-no-class');
  await continueToEvaluation(page, { activeCount: 2 });
  await getButton(page, 'Submit').click();
  await getButton(page, 'Save for later').click();

  await restart();
  await waitForSavedSchools(page);
  await capture(page, 'officer-home-offline');
  await searchEiin(page, TEST_SCHOOL_EIIN);
  await page.getByText('Let pairs discuss').scrollIntoViewIfNeeded();
  await capture(page, 'officer-school-offline');
}

async function playFirstDownload({ openApp, signIn, capture, failService, stallService }, user) {
  const { page, restart, close } = await openApp();
  await stallService(page, 'schools.fetchSchoolChanges');
  await signIn(page, user);
  await capture(page, 'officer-home-loading');
  await restart();
  await page.getByText('No schools in your areas').waitFor();
  await capture(page, 'officer-home-empty');
  await close();

  const failingApp = await openApp();
  await failService(failingApp.page, 'schools.fetchSchoolChanges', 'network_unavailable');
  await signIn(failingApp.page, user);
  await capture(failingApp.page, 'officer-home-error');
  await failingApp.close();
}

export default async function playOfficerScenes(tools) {
  const parent = await fetchStoredRecord('areas', 'coxs-bazar');
  const upazila = await createArea({ type: 'upazila', parent, name: 'Teknaf', nameBn: 'টেকনাফ' });
  const school = await createSchool(upazila, { name: 'Jhinuk High School', nameBn: null });
  await setSchoolClosed(serverContext, null, { schoolId: school.id, isClosed: true });

  const app = await tools.openApp({ user: OFFICER });
  await playHome(app.page, tools);
  await playSchoolList(app.page, tools);
  await playOutsideSchool(app.page, tools, school);
  await playVisit(app, tools);
  await app.close();
  await playFirstDownload(
    tools,
    await createUser({ role: 'officer', name: 'Anwar Hossain', areaIds: [upazila.id] }),
  );
}
