export function useRateAlertNotifications(): void {}
