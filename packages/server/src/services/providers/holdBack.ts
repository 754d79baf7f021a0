// Keeps good data from being replaced by a provider's broken edition.

/** A download that can be read, but is not fit to replace what is stored. */
export class HeldBack extends Error {}

const LEAST_SHARE = 2 / 3;

/** `what` is plural, such as "zones". */
export function holdBackIfShrunk(
  what: string,
  stored: number,
  offered: number
): void {
  if (offered < stored * LEAST_SHARE)
    throw new HeldBack(`it has ${offered} ${what}, against ${stored} stored`);
}
