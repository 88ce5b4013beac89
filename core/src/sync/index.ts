import type { Clinic, Exam, Instant, Interaction, Lead, Member, Reminder } from '../model';

/** A row that is gone. A removed lead takes its history and reminders with it. */
export interface Removal {
  type: 'lead' | 'reminder' | 'exam';
  id: string;
  reason: 'deleted' | 'merged' | 'erased';
  /** For `merged`: the lead that absorbed it. */
  into?: string;
}

/** In each list of a feed's page. */
export const MAX_PAGE_ROWS = 5000;

export interface FeedPage {
  removed: Removal[];
  /** Opaque; the next request's `since`. */
  cursor: string;
  more: boolean;
  /** How many rows are still to come after this page, for a progress bar. */
  remaining: number;
  /** The clinic's newest write in this page's snapshot. */
  anchor: string;
  serverTime: Instant;
}

/** `GET /leads`. Each list holds what changed since the cursor. */
export interface LeadsPage extends FeedPage {
  leads: Lead[];
  reminders: Reminder[];
  exams: Exam[];
  members: Member[];
  clinic: Clinic;
}

/** `GET /interactions`. */
export interface InteractionsPage extends FeedPage {
  interactions: Interaction[];
}

export interface ErrorAnswer {
  error: { code: string; message: string; fields?: Record<string, string> };
  /** With `version_conflict`. */
  lead?: Lead;
  /** With `duplicate`. */
  matches?: Lead[];
}

/** Hints that something is worth pulling. They carry ids only, and may be lost. */
export const CHANGE_EVENTS = [
  'lead:created',
  'lead:changed',
  'interaction:added',
  'reminder:due',
  'clinic:changed',
] as const;
export type ChangeEvent = (typeof CHANGE_EVENTS)[number];

export interface ChangeHint {
  leadId?: string;
  reminderId?: string;
}

export type ServerEvents = Record<ChangeEvent, (hint: ChangeHint) => void> & {
  /** Sent to those who have the lead open, whenever that set changes. */
  'lead:viewers': (viewers: { leadId: string; memberIds: string[] }) => void;
};

export interface ClientEvents {
  /** The lead that this device has open, or null for none. */
  'lead:view': (leadId: string | null) => void;
}

export const KEY_HEADER = 'idempotency-key';
export const DEVICE_HEADER = 'device-id';
/** Sent with a pull of `GET /leads`: how many commands the device still holds. */
export const UNSENT_HEADER = 'device-unsent';

/** A signed-in device, from `GET /devices`. `DELETE /devices/:id` signs it out. */
export interface SignedInDevice {
  id: string;
  memberId: string;
  name: string;
  signedInAt: Instant;
  lastSyncAt: Instant | null;
  unsent: number;
  /** The device that asked. */
  current: boolean;
}
