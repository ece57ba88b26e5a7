#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// No tsconfig, so that one in the user's folder cannot change how the server is compiled.
register({ tsconfig: false });
await import('../apps/server/src/cli.ts');
