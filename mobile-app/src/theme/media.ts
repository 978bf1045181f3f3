export const mediaSize = {
  /** The smallest side of an album tile; wider screens get more columns. */
  albumTile: 104,
  attachmentThumb: 56,
  /** The height of a document's pages in Compose. */
  previewPage: 164,
  seekThumb: 14,
  tapSlop: 12,
  /** Left to a player's own controls, so that scrubbing does not turn the page. */
  playerControls: 140,
} as const;

export const mediaShape = {
  tallest: 4 / 5,
  widest: 2,
  usual: 4 / 3,
  paper: 210 / 297,
  deskCover: 5 / 2,
} as const;
