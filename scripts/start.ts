import './buildWeb';

// A server on one's own machine is for trying the app, purchases included.
process.env.TEST_PURCHASES ||= 'on';
process.argv.splice(2, 0, 'serve');
await import('../apps/server/src/cli');
