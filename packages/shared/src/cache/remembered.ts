// Works each answer out once. Nothing is forgotten, so keep the inputs few.

export function remembered<Input, Answer>(
  workOut: (input: Input) => Answer,
  keyOf?: (input: Input) => unknown
): (input: Input) => Answer {
  const known = new Map<unknown, Answer>();
  return input => {
    const key = keyOf ? keyOf(input) : input;
    const answer = known.get(key) ?? workOut(input);
    known.set(key, answer);
    return answer;
  };
}
