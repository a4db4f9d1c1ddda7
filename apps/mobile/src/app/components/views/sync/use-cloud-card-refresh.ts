// SCAFFOLD
export function useCloudCardRefresh(_connectionId: string): void {}
