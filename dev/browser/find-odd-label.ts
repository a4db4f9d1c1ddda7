const getShapeDescription = (label: string) => label.split(': ')[1];

/** Solves an Odd Shape Duel grid from its labels, such as "Row 1, column 2: star with 5 points". */
export function findOddLabel(labels: string[]): string {
  const descriptions = labels.map(getShapeDescription);
  const oddLabel = labels.find((label) => {
    const description = getShapeDescription(label);
    return descriptions.indexOf(description) === descriptions.lastIndexOf(description);
  });
  if (!oddLabel) throw new Error(`none of ${labels.length} labels has a unique shape`);
  return oddLabel;
}
