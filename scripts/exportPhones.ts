import { APP_DIR } from './paths';
import { run } from './run';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(`expo export --platform ios --platform android --output-dir dist/phones ${bytecode}`, {
  cwd: APP_DIR,
});
