export function useFavoritesPrefetch(): void {}
