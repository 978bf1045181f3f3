import { toast } from '@/components';
import { t } from '@/i18n';
import { deviceStore } from '@/lib/deviceStore';
import { createStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { takeLostPicks } from './device/lostPicks';
import type { LocalFile } from './device/types';

const KEY = 'recovered-picks';

/** What was taken or picked while the system ended the app. It waits for the person to say which post it is for. */
export const recoveredPicks = createStore<LocalFile[]>([]);
onWipe(() => recoveredPicks.set([]));

export async function recoverPicks(): Promise<void> {
  const lost = await takeLostPicks().catch(() => []);
  const all = [...((await deviceStore.get<LocalFile[]>(KEY)) ?? []), ...lost];
  recoveredPicks.set(all);
  if (lost.length === 0) return;
  toast.info(t('media.recovered.toast'));
  await deviceStore.set(KEY, all);
}

export function takeRecoveredPicks(): LocalFile[] {
  const files = recoveredPicks.get();
  recoveredPicks.set([]);
  void deviceStore.remove(KEY);
  return files;
}
