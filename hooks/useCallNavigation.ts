export function useCallNavigation(): void {}
