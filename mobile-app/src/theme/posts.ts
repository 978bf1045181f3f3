import { Platform } from 'react-native';

export const postSize = { messageArea: 144, messageAreaMax: 264, readBar: 44 } as const;

/** A phone's text field grows with its text by itself. A browser's does with this. */
export const growsWithText: object = { fieldSizing: 'content' };

/** Takes a tab that is off to the side out of a browser's keyboard order, and keeps its scroll position. */
export const outOfSight: object = Platform.select({ web: { visibility: 'hidden' }, default: {} });
