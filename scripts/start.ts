import { becomeCommand, buildServer, buildWeb } from './builds';

await Promise.all([buildServer(), buildWeb()]);
await becomeCommand();
