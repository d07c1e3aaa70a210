import { createFunctions } from '../../../functions/src/createFunctions';
import { devServerDependencies } from '../../serverDependencies';

module.exports = createFunctions(devServerDependencies);
