// What the npm scripts run. Plain JavaScript, since it has to work before anything is installed.
import { spawn } from 'node:child_process';
import { findOrInstallBrowser } from './lib/browser.mjs';
import { buildServer, buildWeb, generateClient, install } from './lib/setup.mjs';
import { root, run, stopWithParent, toolEnv } from './lib/shell.mjs';

const COMMAND = 'backend/dist/cli/main.js';

async function build() {
  await buildServer();
  await buildWeb();
}

/** In this process, so that signals and the exit code are the command's own. */
async function command(args) {
  await (args[0] === 'serve' ? build() : buildServer());
  stopWithParent();
  process.argv.splice(2, Infinity, ...args);
  await import(`../${COMMAND}`);
}

async function dev(args) {
  await buildServer();
  const server = spawn(process.execPath, [COMMAND, 'serve'], { cwd: root, stdio: ['ignore', 1, 2] });
  const app = spawn('expo', ['start', '--go', ...args], {
    cwd: `${root}/mobile-app`,
    // Expo Go on an iPhone cannot open a project that is served in offline mode.
    env: { ...toolEnv, EXPO_OFFLINE: process.env.EXPO_OFFLINE },
    stdio: 'inherit',
  });
  const stop = () => [server, app].forEach((child) => child.kill());
  for (const child of [server, app]) child.on('exit', stop);
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

async function demo() {
  await build();
  stopWithParent();
  await import('tsx');
  await import('../demo/serve.ts');
}

async function playwright(args) {
  run('playwright', ['test', ...args], { cwd: 'e2e', env: { CHROMIUM_PATH: await findOrInstallBrowser() } });
}

async function screenshots(args) {
  await build();
  await playwright(['--config', 'screenshots.config.ts', ...args]);
}

const suites = {
  contract: (args) => run('vitest', ['run', ...args], { cwd: 'contract' }),
  server: (args) => run('vitest', ['run', ...args], { cwd: 'backend' }),
  app: (args) => run('jest', args, { cwd: 'mobile-app' }),
  browser: playwright,
  webkit: (args) => run('playwright', ['test', '--config', 'webkit.config.ts', ...args], { cwd: 'e2e' }),
};
// WebKit has to be installed as root, so .ci/run does that and asks for it by name.
const usualSuites = ['contract', 'server', 'app', 'browser'];

async function test([name, ...args]) {
  if (name && !suites[name]) {
    console.error(`There is no suite "${name}". Choose from: ${Object.keys(suites).join(', ')}`);
    process.exit(2);
  }
  if (name === 'server') await buildServer();
  if (!name || name === 'browser' || name === 'webkit') await build();
  for (const suite of name ? [name] : usualSuites) await suites[suite](args);
}

async function typecheck() {
  await generateClient();
  // Expo's way to write the types of the routes without starting its server.
  run('expo', ['customize', 'tsconfig.json'], { cwd: 'mobile-app' });
  for (const project of ['contract', 'backend', 'mobile-app', 'scripts']) run('tsc', ['-p', project]);
}

async function lint() {
  await generateClient();
  run('eslint', ['.']);
}

async function bench(args) {
  await build();
  install('bench');
  run('tsx', ['bench/run.ts', ...args], { env: { CHROMIUM_PATH: await findOrInstallBrowser() } });
}

async function faults(args) {
  await buildServer();
  run('tsx', ['faults/run.ts', ...args]);
}

/** Exports the release bundles as JavaScript, and boots them. Nothing is sent to the server that they name. */
function exportForPhones() {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const options = { cwd: 'mobile-app', env: { EXPO_PUBLIC_SERVER_URL: 'https://school.example' } };
  run('expo', ['export', ...platforms, '--no-bytecode', '--output-dir', '.expo/phone-build'], options);
  run('tsx', ['test/boot/run.ts'], options);
}

/** npm runs this to pack the package or to install it from git, and also after an install in the checkout. */
function prepare() {
  const isCheckoutInstall =
    ['install', 'ci'].includes(process.env.npm_command) && process.env.INIT_CWD?.startsWith(root);
  return isCheckoutInstall ? generateClient() : build();
}

const tasks = {
  ...{ bench, build, command, demo, dev, faults, lint, prepare, screenshots, test, typecheck },
  'build:web': buildWeb,
  'build:phones': exportForPhones,
};

const [name, ...args] = process.argv.slice(2);
if (name !== 'prepare') install();
await tasks[name](args);
