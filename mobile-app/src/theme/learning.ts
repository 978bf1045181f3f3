/** The material takes this share of the window's height, which leaves room to scroll past it. */
export const materialFrame = { share: 0.55, minHeight: 280 } as const;
