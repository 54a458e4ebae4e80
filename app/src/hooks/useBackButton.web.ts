/** A browser has no such button, and React Native's BackHandler logs an error there. */
export function useBackButton(): void {}
