export function useUploadQueueRunner(): void {}
