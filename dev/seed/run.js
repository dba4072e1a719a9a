// Seeds the running emulators again: node dev/seed/run.js
import { seedProject } from './index.js';

const { schoolCount, userCount, reportCount } = await seedProject();
console.log(
  `Seeded ${schoolCount} schools, ${userCount} users and ${reportCount} reports, all fictional.`,
);
