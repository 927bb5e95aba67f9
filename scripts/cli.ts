import { becomeCommand, buildServer } from './builds';

await buildServer();
await becomeCommand();
