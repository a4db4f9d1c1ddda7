/** Cycles through `variants`. */
export function getVariant<Variant>(
  variants: readonly [Variant, ...Variant[]],
  index: number,
): Variant {
  return variants[index % variants.length] ?? variants[0];
}
