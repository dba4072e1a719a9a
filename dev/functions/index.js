import { createFunctions } from '../../functions/src/create-functions.js';
import { serverContext } from '../server-context.js';
import { createWriteBaseline } from './write-baseline.js';

const functions = {
  ...createFunctions(serverContext),
  writeBaseline: createWriteBaseline(serverContext),
};

// The emulator loads this file with require(), which returns the export of this name.
export { functions as 'module.exports' };
