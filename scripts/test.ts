import './buildWeb';

import { ensureBrowser } from './ensureBrowser';
import { APP_DIR } from './paths';
import { run, runNodeTests } from './run';

run('prettier --check --log-level warn .');
run('eslint --max-warnings 0 .');
for (const project of ['apps/server', 'apps/mobile', 'bench', 'scripts']) run(`tsc -p ${project}`);
run('jest', { cwd: APP_DIR });
runNodeTests(['apps/server/tests', 'e2e'], '.test.ts');
ensureBrowser();
run('playwright test -c e2e');
