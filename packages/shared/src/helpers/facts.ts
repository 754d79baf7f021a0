// Sets short facts on one line.

/** "Bus · 120 m", without those that do not apply. */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
