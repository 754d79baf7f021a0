// What the phone remembers of its registration with the alert relay.
import { isText, shaped } from './guards';
import { listSlot } from './slot';

export interface PendingUnregistration {
  installId: string;
  pushToken: string;
}

export const PUSH_SLOTS = {
  pendingUnregistrations: listSlot<PendingUnregistration>(
    shaped({ installId: isText, pushToken: isText })
  ),
};
