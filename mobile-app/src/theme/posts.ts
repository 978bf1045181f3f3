export const postSize = { messageArea: 144, messageAreaMax: 264, readBar: 44, readersLine: 140 } as const;

/** A phone's text field grows with its text by itself. A browser's does with this. */
export const growsWithText: object = { fieldSizing: 'content' };
