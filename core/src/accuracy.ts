/** A percentage with one decimal, rounded half up; null when nothing was answered. */
export function accuracyOf(correct: number, answered: number): number | null {
  if (answered === 0) return null;
  // Scaling before dividing keeps 23 of 80 at exactly 287.5.
  return Math.round((correct * 1000) / answered) / 10;
}
