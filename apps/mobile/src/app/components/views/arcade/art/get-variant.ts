/** Cycles through `variants`. */
export function getVariant<Variants extends readonly [unknown, ...unknown[]]>(
  variants: Variants,
  index: number,
): Variants[number] {
  return variants[index % variants.length];
}
