// Holds a tapped notification's target until the app is ready to open it.
import type { NotificationTarget } from './types';

type Handler = (target: NotificationTarget) => void;

let handler: Handler | null = null;
const waiting: NotificationTarget[] = [];

export function deliverTap(target: NotificationTarget): void {
  if (handler) handler(target);
  else waiting.push(target);
}

/** There is one handler at a time. Returns the function that removes it. */
export function handleTaps(next: Handler): () => void {
  handler = next;
  waiting.splice(0).forEach(deliverTap);
  return () => {
    if (handler === next) handler = null;
  };
}
