#!/usr/bin/env node
// The entry of the built `mens-social` command.
import './node-version.mjs';

await import('../server/src/cli/main');
