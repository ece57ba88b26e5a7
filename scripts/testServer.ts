import { runNodeTests } from './run';

runNodeTests(['apps/server/tests'], '.test.ts');
