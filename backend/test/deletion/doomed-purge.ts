// A purge in a process of its own, which sends itself SIGKILL at the step that it is given.
import { loadConfig } from '../../src/config/config.ts';
import { openContext } from '../../src/context.ts';
import { purgePending } from '../../src/services/deletion/purge.service.ts';

const config = loadConfig(process.env);
const ctx = await openContext({ config: { ...config, databaseUrl: config.databaseUrl! } });
let stepsLeft = Number(process.argv[2]);
const step = () => --stepsLeft === 0 && process.kill(process.pid, 'SIGKILL');

const { prisma, storage } = ctx;
const transaction = (work, options) =>
  prisma.$transaction(async (tx) => {
    const result = await work(tx);
    step();
    return result;
  }, options);
async function remove(keys: string[]) {
  await storage.remove(keys.slice(0, 1));
  step();
  await storage.remove(keys);
  step();
}

await purgePending({
  ...ctx,
  prisma: new Proxy(prisma, {
    get: (target, name) => (name === '$transaction' ? transaction : target[name]),
  }),
  storage: Object.assign(Object.create(storage), { remove }),
});
await ctx.close();
