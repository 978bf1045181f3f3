/** What someone typed must not steer the operator's terminal, so its control characters become spaces. */
export const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

export const quoted = (text: string): string => `"${printable(text)}"`;
