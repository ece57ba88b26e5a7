export const queryKeys = {
  health: (address: string) => ['health', address],
  keptBalance: (address: string) => ['keptBalance', address],
  serverBalance: (address: string) => ['serverBalance', address],
};
