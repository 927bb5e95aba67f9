import { buildServer, buildWeb } from './builds';

await Promise.all([buildServer(), buildWeb()]);
