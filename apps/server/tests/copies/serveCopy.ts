import { startFakeServer } from '../../../../e2e/fake-server/startFakeServer';

const { url } = await startFakeServer(JSON.parse(process.argv[2]!));
process.on('disconnect', () => process.exit());
process.send!(url);
