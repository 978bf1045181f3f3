import type { Push } from './pushGateway';

export type DisplayPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

/** The system's own notifications. */
export interface NotificationDisplay {
  permission(): Promise<DisplayPermission>;
  ask(): Promise<DisplayPermission>;
  /** Whether to ask unprompted. Browsers ignore or punish a request that follows no tap. */
  asksAtSignIn: boolean;
  /** Resolves to false when it shows nothing. */
  show(push: Push, text: string): Promise<boolean>;
  /** Returns the function that stops listening. */
  onTap(handler: (payload: unknown) => void): () => void;
}
