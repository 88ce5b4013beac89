export const STAGES = ['new', 'negotiating', 'scheduled', 'done', 'aftercare', 'lost'] as const;
export const SOURCES = ['instagram', 'google', 'referral', 'whatsapp', 'other'] as const;
export const ROLES = ['admin', 'staff'] as const;
export const SUBSCRIPTION_STATUSES = ['active', 'inactive'] as const;
export const REMINDER_KINDS = ['follow_up', 'appointment'] as const;
export const REMINDER_STATUSES = ['open', 'done'] as const;
export const LANGUAGES = ['en', 'pt-BR'] as const;
/** The interactions that a member may log; only the server writes the other two. */
export const LOGGED_TYPES = ['call', 'whatsapp', 'in_person', 'email', 'note'] as const;
export const INTERACTION_TYPES = [...LOGGED_TYPES, 'stage_change', 'inbound_message'] as const;

export type Stage = (typeof STAGES)[number];
export type Source = (typeof SOURCES)[number];
export type Role = (typeof ROLES)[number];
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];
export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];
export type Language = (typeof LANGUAGES)[number];
export type LoggedType = (typeof LOGGED_TYPES)[number];
export type InteractionType = (typeof INTERACTION_TYPES)[number];
export type Origin = 'form' | 'whatsapp' | 'import';

/** A time as `Date.toISOString()` writes it, so that text order is time order. */
export type Instant = string;
/** A calendar day, `YYYY-MM-DD`, in the clinic's zone. */
export type Day = string;

export interface Clinic {
  id: string;
  name: string;
  subscriptionStatus: SubscriptionStatus;
  timeZone: string;
  whatsappNumber: string | null;
  lossReasons: string[];
  createdAt: Instant;
}

export interface Member {
  id: string;
  clinicId: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
  createdAt: Instant;
}

export interface Exam {
  id: string;
  clinicId: string;
  name: string;
  archived: boolean;
}

/** One stay in a stage. It keeps what an undo needs to bring that stay back. */
export interface TrailStep {
  stage: Stage;
  at: Instant;
  scheduledAt?: Instant;
  lossReason?: string;
}

export interface Lead {
  id: string;
  clinicId: string;
  name: string;
  /** E.164. Null only for a WhatsApp sender whose number Meta withholds. */
  phone: string | null;
  phoneNormalized: string | null;
  source: Source;
  examIds: string[];
  ownerId: string;
  stage: Stage;
  stageChangedAt: Instant;
  /** The latest appointment. It stays when the lead moves on. */
  scheduledAt: Instant | null;
  lossReason: string | null;
  notes: string;
  createdAt: Instant;
  /** When the lead's own fields last changed, and by whom (null: by WhatsApp). */
  updatedAt: Instant;
  updatedBy: string | null;
  version: number;
  deleted: boolean;
  origin: Origin;
  /** Oldest first and never empty; the last step is the current stage. */
  trail: TrailStep[];
  /** The first call, WhatsApp, visit or email by a member, or move to any stage but Lost. */
  firstResponseAt: Instant | null;
  lastInboundAt: Instant | null;
  /** The last interaction of any type by a member, moves included. */
  lastActionAt: Instant | null;
  /** The last exchange with the patient in either direction; notes and moves are none. */
  lastContactAt: Instant | null;
  /** The last `stage_change`, undos and reschedules included. */
  lastMoveAt: Instant | null;
  lastMoveId: string | null;
}

/** What a `stage_change` did. `from` equals `to` when only the appointment or reason changed. */
export interface StageMove {
  from: Stage;
  to: Stage;
  scheduledAt?: Instant;
  lossReason?: string;
  undo?: true;
}

export interface Interaction {
  id: string;
  clinicId: string;
  leadId: string;
  /** Null for the patient's own messages. */
  memberId: string | null;
  type: InteractionType;
  text: string;
  at: Instant;
  move: StageMove | null;
}

export interface Reminder {
  id: string;
  clinicId: string;
  leadId: string;
  memberId: string;
  kind: ReminderKind;
  dueAt: Instant;
  status: ReminderStatus;
  notifiedAt: Instant | null;
  /** Made by a stage rule, which also removes it; a member's own reminders stay. */
  automatic: boolean;
}

export interface Membership {
  clinicId: string;
  memberId: string;
  role: Role;
  active: boolean;
  subscriptionStatus: SubscriptionStatus;
}
