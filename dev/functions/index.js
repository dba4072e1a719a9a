import { createFunctions } from '../../functions/src/create-functions.js';
import { serverContext } from '../server-context.js';

const functions = createFunctions(serverContext);

// The emulator loads this file with require(), which returns the export of this name.
export { functions as 'module.exports' };
