// What the phone remembers of its registration with the alert relay.
import { isText, optional, shaped } from '@sydney-transit/shared';
import { listSlot, valueSlot } from './slot';

export interface RelayIdentity {
  installId: string;
  pushToken: string | null;
}

export interface PushRegistration {
  /** Null until the relay's answer arrives; it may have registered regardless. */
  pushToken: string | null;
  cursor: string | null;
}

/** Neither is required, so a list would pass this too. */
const hasRegistrationFields = shaped({
  pushToken: optional(isText),
  cursor: optional(isText),
});

export const PUSH_SLOTS = {
  pushRegistration: valueSlot<PushRegistration | null>(
    null,
    value => !Array.isArray(value) && hasRegistrationFields(value),
    { holdsSamples: true }
  ),
  /** Newest last, each as `id severity`. */
  heardAlertIds: listSlot<string>(isText, { holdsSamples: true }),
  pendingUnregistrations: listSlot<RelayIdentity>(
    shaped({ installId: isText, pushToken: optional(isText) })
  ),
};
