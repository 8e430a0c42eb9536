import path from 'node:path';
import { ROOT_DIR, runExpo } from './expo';

// Hermes ships its compiler for x86 Linux, but not for Arm Linux.
const noCompiler = process.platform === 'linux' && process.arch !== 'x64';

runExpo(
  'export',
  ...['--platform', 'ios', '--platform', 'android'],
  ...['--output-dir', path.join(ROOT_DIR, 'dist/native')],
  ...(noCompiler ? ['--no-bytecode'] : []),
);
