// Fish coins, earned from the lifetime step count so that no remainder is lost.

export const STEPS_PER_COIN = 100;

export function coinsEarned(stepsBefore: number, stepsAfter: number): number {
  return (
    Math.floor(stepsAfter / STEPS_PER_COIN) -
    Math.floor(stepsBefore / STEPS_PER_COIN)
  );
}
