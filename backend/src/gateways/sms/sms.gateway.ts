export interface SmsGateway {
  /** Resolves once the gateway has taken the message. Rejects on a refusal or a timeout. */
  send(to: string, text: string): Promise<void>;
}
