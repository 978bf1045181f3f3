// Each mock refuses what its native module refuses. Tests steer them through `phone` in support/device.ts.
const mockPhone = () => (require('../support/device') as typeof import('../support/device')).phone;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockPhone().keptAwake = true;
      return () => void (mockPhone().keptAwake = false);
    }, []),
}));

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'portrait' },
  async lockAsync(lock: string) {
    if (!lock) throw new TypeError('Invalid Orientation Lock');
    mockPhone().orientationLock = lock;
  },
  unlockAsync: async () => void (mockPhone().orientationLock = null),
}));

const mockTasks = new Map<string, () => Promise<unknown>>();
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, run: () => Promise<unknown>) => void mockTasks.set(name, run),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string) {
    if (!mockTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
    mockPhone().backgroundTask = mockTasks.get(name);
  },
  unregisterTaskAsync: async () => void (mockPhone().backgroundTask = undefined),
}));

jest.mock('expo-print', () => ({
  async printAsync({ html }: { html: string }) {
    if (!mockPhone().closesPrintDialog) return void mockPhone().printed.push(html);
    if (require('react-native').Platform.OS === 'ios')
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
}));
