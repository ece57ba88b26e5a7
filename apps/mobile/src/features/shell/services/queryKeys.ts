export const queryKeys = {
  health: (address: string) => ['health', address],
  keptBalance: (address: string) => ['keptBalance', address],
  serverBalance: (address: string) => ['serverBalance', address],
  home: (day: string) => ['home', day],
  reviewTurn: (day: string) => ['reviewTurn', day],
  returnsOfCard: (cardId: string) => ['returnsOfCard', cardId],
  goldMonth: (firstDay: string, chosenDay: string | null) => ['goldMonth', firstDay, chosenDay],
  recap: (firstDay: string) => ['recap', firstDay],
};
