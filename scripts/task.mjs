// What the npm scripts run. Plain JavaScript, since it has to work before anything is installed.
import { buildServer, buildWeb, generateClient, install } from './lib/setup.mjs';

const tasks = {
  'build:web': buildWeb,
  'build:server': buildServer,
  generate: generateClient,
};

const [name, ...args] = process.argv.slice(2);
install();
await tasks[name](args);
