// Notifications in the preview: a toast in the page, for as long as it is open.
import { SECOND } from '@sydney-transit/shared';
import { deliverTap, handleTaps } from './notificationTaps';
import type { AppNotification, Notifications } from './types';

export type { AppNotification, NotificationTarget } from './types';

const TIME_ON_SHOW = 10 * SECOND;

/** For each id that is waiting or on show, the function that removes it. */
const removers = new Map<string, () => void>();

function remove(id: string): void {
  removers.get(id)?.();
  removers.delete(id);
}

function element(tag: string, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

function draw({ id, title, body, target }: AppNotification): void {
  remove(id);
  const button = element(
    'button',
    element('strong', title),
    ' ',
    element('span', body)
  );
  button.onclick = () => {
    remove(id);
    deliverTap(target);
  };
  const toast = element('div', button);
  toast.className = 'notification';
  toast.setAttribute('role', 'alert');
  document.body.append(toast);
  const timer = setTimeout(() => remove(id), TIME_ON_SHOW);
  removers.set(id, () => {
    clearTimeout(timer);
    toast.remove();
  });
}

/** A toast needs no permission, so nothing is asked; a refusal is still obeyed. */
async function isPermitted(): Promise<boolean> {
  const { state } = await navigator.permissions.query({
    name: 'notifications',
  });
  return state !== 'denied';
}

async function show(notification: AppNotification): Promise<void> {
  if (await isPermitted()) draw(notification);
}

export const notifications: Notifications = {
  requestPermission: isPermitted,
  isPermitted,
  show,
  schedule(notification, at) {
    remove(notification.id);
    const timer = setTimeout(() => void show(notification), at - Date.now());
    removers.set(notification.id, () => clearTimeout(timer));
    return Promise.resolve();
  },
  showCountdown: () => Promise.resolve(),
  firesOnTime: () => Promise.resolve(true),
  openAlarmSettings: () => Promise.resolve(),
  cancel: ids => Promise.resolve(ids.forEach(remove)),
  cancelAll: () => notifications.cancel([...removers.keys()]),
  onOpen: handleTaps,
};
