export const mediaSize = {
  /** The smallest side of an album tile; wider screens get more columns. */
  albumTile: 104,
  attachmentThumb: 56,
  tapSlop: 12,
  /** Left to a video's own controls, so that scrubbing does not turn the page. */
  videoControls: 140,
} as const;

export const mediaShape = { tallest: 4 / 5, widest: 2, usual: 4 / 3 } as const;
