// Does long work a little at a time, so that the screen can draw and answer taps.
import type { Sliced } from '@sydney-transit/shared';

/** Half of a frame. */
const SLICE_MS = 8;

/** Returns the function that abandons the work. */
export function inSlices<Result>(
  work: Sliced<Result>,
  onDone: (result: Result) => void
): () => void {
  const slice = (): void => {
    const until = Date.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && Date.now() < until) step = work.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice, 0);
  };
  let timer = setTimeout(slice, 0);
  return () => clearTimeout(timer);
}
