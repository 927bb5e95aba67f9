export function useGroupLinks(): void {}
