// The names that users give to what they save.

const MAX_LABEL_LENGTH = 40;

export function labelProblem(label: string): string | null {
  const { length } = [...label.trim()];
  if (length === 0) return 'Enter a name.';
  return length > MAX_LABEL_LENGTH
    ? `Use ${MAX_LABEL_LENGTH} characters or fewer.`
    : null;
}

/** A place's own name, shortened if it is too long for a label. */
export function fitLabel(name: string): string {
  const characters = [...name.trim()];
  if (characters.length <= MAX_LABEL_LENGTH) return name.trim();
  return `${characters
    .slice(0, MAX_LABEL_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/** Whether the label is just the name that the place came with, which opens its address. */
export function isAutomaticLabel(label: string, address: string): boolean {
  return label.endsWith('…')
    ? address.startsWith(label.slice(0, -1))
    : address === label || address.startsWith(`${label}, `);
}
