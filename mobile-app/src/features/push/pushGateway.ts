import { api, type NotificationKind } from '@school-family/contract';
import { Platform } from 'react-native';
import { call } from '@/lib/api';
import { onServerMessage } from '@/lib/serverMessages';

/** All that a push carries. */
export interface Push {
  kind: NotificationKind;
  targetId: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: (push: Push) => void): () => void;
}

/** Delivers over the app's own socket, so it reaches the app only while that is running. */
export const pushGateway: PushGateway = {
  register: (token) =>
    call(api.registerDevice, { body: { token, platform: Platform.OS as 'ios' | 'android' | 'web' } }),
  unregister: () => call(api.unregisterDevice),
  onReceive: (handler) =>
    onServerMessage((message) => {
      if (message.type === 'push') handler({ kind: message.kind, targetId: message.targetId });
    }),
};
