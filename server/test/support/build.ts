// Once for all test files: one that rebuilt the command would pull it from under another that is running it.
export { buildServer as setup } from '../../../scripts/builds';
