// Reads a number the way people type it: full-width digits, either decimal
// mark, grouped thousands, 2k or 1万, and a unit after it.

type TypedNumber =
  | { value: number; unit: string }
  | { problem: 'notANumber' | 'ambiguousNumber' };

const MULTIPLIERS: Record<string, number> = {
  k: 1000,
  千: 1000,
  万: 10_000,
  萬: 10_000,
};
const NUMBER_AND_UNIT =
  /^\+?([\d.,' ]*\d)[.,]? *(k(?![a-z])|[千万萬])? *([\p{L}]*)\.?$/u;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;

/** Where `isWhole`, 2.000 and 2,000 can only mean two thousand. */
export function readTypedNumber(
  text: string,
  isWhole: (unit: string) => boolean
): TypedNumber {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/’/g, "'")
    .replace(/[\s\p{Cf}]+/gu, ' ')
    .trim();
  const [, digits = '', multiplier = '', unit = ''] =
    NUMBER_AND_UNIT.exec(plain) ?? [];

  const groupMark = GROUPED.exec(digits)?.[1];
  if (groupMark && isWhole(unit) && !multiplier)
    return { value: Number(digits.replace(/\D/g, '')), unit };
  if (groupMark === ',') return { problem: 'ambiguousNumber' };
  if (!/^\d*[.,]?\d+$/.test(digits)) return { problem: 'notANumber' };

  const value =
    Number(digits.replace(',', '.')) * (MULTIPLIERS[multiplier] ?? 1);
  return { value: Number(value.toFixed(6)), unit };
}
