// npm run faults [-- NAME…] breaks a real server in each way below, and checks what its users would see.
import { fullBackupDisk, lostDataDisk } from './backups.ts';
import { cutUploads, unreadSocket } from './clients.ts';
import { clockStepped, clockYearAhead } from './clocks.ts';
import { slowGateway } from './gateways.ts';
import { kills } from './kills.ts';
import { databaseRestart, smsGateway, storageFailure } from './outages.ts';
import { CannotRun } from './rigs.ts';
import { Stage } from './stage.ts';
import { fullDataDisk, largeFiles } from './uploads.ts';

const faults: Record<string, (stage: Stage) => Promise<string>> = {
  kills,
  'database-restart': databaseRestart,
  'sms-hangs': smsGateway('hang'),
  'sms-fails': smsGateway('fail'),
  'sms-error-in-200': smsGateway('error-in-200'),
  'sms-slow': slowGateway,
  'storage-fails': storageFailure,
  'unread-socket': unreadSocket,
  'cut-uploads': cutUploads,
  'large-files': largeFiles,
  'full-disk': fullDataDisk,
  'clock-back': clockStepped(-3),
  'clock-forward': clockStepped(3),
  'clock-year-ahead': clockYearAhead,
  'full-backup-disk': fullBackupDisk,
  'lost-data-disk': lostDataDisk,
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(faults);
let failures = 0;
for (const name of names) {
  const fault = faults[name];
  if (!fault) {
    console.error(`There is no fault "${name}". Choose from: ${Object.keys(faults).join(', ')}`);
    process.exit(2);
  }
  const stage = await new Stage().prepare();
  try {
    console.log(`ok    ${name}: ${await fault(stage)}`);
  } catch (error) {
    failures++;
    if (error instanceof CannotRun) console.log(`NOT RUN  ${name}: ${error.message}`);
    else
      console.log(
        `FAIL  ${name}:`,
        error,
        `\nThe server's last output:\n${stage.server?.output.slice(-3000)}`,
      );
  } finally {
    await stage.close();
  }
}
console.log(`${names.length - failures} faults survived, ${failures} not`);
process.exit(failures > 0 ? 1 : 0);
