// What a phone's native side puts in the JavaScript engine before it runs the bundle. This phone has no network.
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { screenSize } from './fabric';

const { EventEmitter, NativeModule, SharedObject, SharedRef } = createRequire(__filename)(
  '../../../node_modules/expo-modules-core/src/polyfill/CoreModule.ts',
);

export interface Phone {
  platform: 'android' | 'ios';
  language: string;
  /** The link that launched the app. */
  link?: string;
  /** Who is signed in, if anyone. */
  user?: object;
  /** The Expo modules that a build for this platform links. Asking for another fails, as it would there. */
  linkedModules: Set<string>;
  uiManager: object;
  onError: (message: string) => void;
}

/** A native object whose other members do nothing: a capital names a class, and `…Async` gives a promise. */
function native<Members extends object>(members: Members): Members {
  return new Proxy(members, {
    get(known, name) {
      if (name in known || typeof name !== 'string' || /^(?:then|__|\$)/.test(name))
        return Reflect.get(known, name);
      const method = () => (name.endsWith('Async') ? Promise.resolve(null) : undefined);
      Reflect.set(known, name, /^[A-Z][a-z]/.test(name) ? native(class extends SharedObject {}) : method);
      return Reflect.get(known, name);
    },
  });
}

function modulesNamed(create: (name: string) => object | undefined): object {
  return new Proxy({} as Record<string, object | undefined>, {
    get: (made, name: string) => (made[name] ??= create(name)),
  });
}

function reactNativeModules({ platform, link, user, onError }: Phone): object {
  const stored = (keys: string[]) =>
    keys.map((key) => [key, key === 'user' && user ? JSON.stringify(user) : null]);
  const constants = (values: object) => ({ getConstants: () => values });
  const members: Record<string, object> = {
    AppState: constants({ initialAppState: 'active' }),
    DeviceInfo: constants({ Dimensions: { window: screenSize, screen: screenSize } }),
    ExceptionsManager: { reportException: ({ message }: Error) => onError(message) },
    [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: { getInitialURL: async () => link },
    NativeMicrotasksCxx: { queueMicrotask },
    PlatformConstants: constants({
      Version: 35,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 86 },
    }),
    RNCAsyncStorage: {
      getAllKeys: (done: CallableFunction) => done(null, []),
      multiGet: (keys: string[], done: CallableFunction) => done(null, stored(keys)),
      multiSet: (_rows: unknown, done: CallableFunction) => done(null),
      multiRemove: (_keys: unknown, done: CallableFunction) => done(null),
    },
    RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false }) },
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
  };
  // Libraries try these names first, for other platforms and older versions.
  const isAbsent = /^(?:Ex[op]|EX|NativeUnimoduleProxy|NativePerformance|PlatformLocalStorage|RNC_)/;
  return modulesNamed((name) =>
    isAbsent.test(name) ? undefined : native({ ...constants({}), ...members[name] }),
  );
}

function expoModules({ language, link, user, linkedModules }: Phone): object {
  const members: Record<string, object> = {
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLinking: { getLinkingURL: () => link },
    ExpoLocalization: { getLocales: () => [{ languageCode: language }] },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => (user && key === 'tokens' ? '{}' : null),
    },
    ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: 'schoolfamily' } },
    FileSystem: {
      cacheDirectory: 'file:///cache/',
      FileSystemDirectory: class {
        validatePath() {}
        listAsRecords() {
          return [];
        }
      },
    },
  };
  return modulesNamed((name) =>
    linkedModules.has(name) ? native(Object.assign(new NativeModule(), members[name])) : undefined,
  );
}

/** The app's timers must not keep the process alive. */
function inBackground(schedule: (run: () => void, ms?: number) => NodeJS.Timeout) {
  return (run: () => void, ms?: number) => Number(schedule(run, ms).unref());
}

export function bridgeGlobals(phone: Phone): Record<string, unknown> {
  const ERROR_LEVEL = 3;
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: reactNativeModules(phone),
    nativeFabricUIManager: native(phone.uiManager),
    nativeLoggingHook: (message: string, level: number) => level === ERROR_LEVEL && phone.onError(message),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    // Worklets are handed to a second engine, and each call gives a handle back.
    __workletsModuleProxy: new Proxy({}, { get: () => () => ({}) }),
    __reanimatedModuleProxy: native({}),
    HermesInternal: { hasPromise: () => true },
    ...{ clearTimeout, clearInterval, TextEncoder, atob, btoa },
    setTimeout: inBackground(setTimeout),
    setInterval: inBackground(setInterval),
    requestAnimationFrame: inBackground(setTimeout),
    cancelAnimationFrame: clearTimeout,
    expo: {
      ...{ EventEmitter, NativeModule, SharedObject, SharedRef },
      modules: expoModules(phone),
      uuidv4: randomUUID,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    },
  };
}
