// A browser runs nothing of a closed page.
export function defineBackgroundNews(): void {}

export function useBackgroundNews(): void {}
