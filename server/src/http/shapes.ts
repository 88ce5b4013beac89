import type {
  Clinic,
  Exam,
  Interaction,
  Lead,
  Member,
  Reminder,
  StageMove,
  TrailStep,
} from '@clinic-crm/core/model';

/** A JSON Schema. An answer is written through its shape, so a field that is not listed never leaves. */
export interface Shape {
  type: string | string[];
  properties?: Record<string, Shape>;
  additionalProperties?: Shape | false;
  items?: Shape;
}

export const TEXT: Shape = { type: 'string' };
export const NUMBER: Shape = { type: 'number' };
export const FLAG: Shape = { type: 'boolean' };

export const orNull = (shape: Shape): Shape => ({ ...shape, type: [shape.type, 'null'].flat() });

export const listOf = (items: Shape): Shape => ({ type: 'array', items });

export const mapOf = (values: Shape): Shape => ({ type: 'object', additionalProperties: values });

type ShapesOf<T> = { [Field in keyof T]-?: Shape };

/** Given a type, it demands a shape for each of that type's fields. */
export const objectShape = <T = Record<string, unknown>>(
  properties: NoInfer<ShapesOf<T>>
): Shape => ({ type: 'object', properties, additionalProperties: false });

const OPTIONAL_TEXT = orNull(TEXT);

export const clinicShape = objectShape<Clinic>({
  id: TEXT,
  name: TEXT,
  subscriptionStatus: TEXT,
  timeZone: TEXT,
  whatsappNumber: OPTIONAL_TEXT,
  lossReasons: listOf(TEXT),
  createdAt: TEXT,
});

export const memberShape = objectShape<Member>({
  id: TEXT,
  clinicId: TEXT,
  name: TEXT,
  email: TEXT,
  role: TEXT,
  active: FLAG,
  createdAt: TEXT,
});

export const examShape = objectShape<Exam>({
  id: TEXT,
  clinicId: TEXT,
  name: TEXT,
  archived: FLAG,
});

export const leadShape = objectShape<Lead>({
  id: TEXT,
  clinicId: TEXT,
  name: TEXT,
  phone: OPTIONAL_TEXT,
  phoneNormalized: OPTIONAL_TEXT,
  source: TEXT,
  examIds: listOf(TEXT),
  ownerId: TEXT,
  stage: TEXT,
  stageChangedAt: TEXT,
  scheduledAt: OPTIONAL_TEXT,
  lossReason: OPTIONAL_TEXT,
  notes: TEXT,
  createdAt: TEXT,
  updatedAt: TEXT,
  updatedBy: OPTIONAL_TEXT,
  version: NUMBER,
  deleted: FLAG,
  origin: TEXT,
  trail: listOf(
    objectShape<TrailStep>({ stage: TEXT, at: TEXT, scheduledAt: TEXT, lossReason: TEXT })
  ),
  firstResponseAt: OPTIONAL_TEXT,
  lastInboundAt: OPTIONAL_TEXT,
  lastActionAt: OPTIONAL_TEXT,
  lastContactAt: OPTIONAL_TEXT,
  lastMoveAt: OPTIONAL_TEXT,
  lastMoveId: OPTIONAL_TEXT,
});

export const interactionShape = objectShape<Interaction>({
  id: TEXT,
  clinicId: TEXT,
  leadId: TEXT,
  memberId: OPTIONAL_TEXT,
  type: TEXT,
  text: TEXT,
  at: TEXT,
  move: orNull(
    objectShape<StageMove>({
      from: TEXT,
      to: TEXT,
      scheduledAt: TEXT,
      lossReason: TEXT,
      undo: FLAG,
    })
  ),
});

export const reminderShape = objectShape<Reminder>({
  id: TEXT,
  clinicId: TEXT,
  leadId: TEXT,
  memberId: TEXT,
  kind: TEXT,
  dueAt: TEXT,
  status: TEXT,
  notifiedAt: OPTIONAL_TEXT,
  automatic: FLAG,
});
