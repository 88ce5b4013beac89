/** Raise it with each change to the tables, and migrate the outbox: the rest can be pulled again. */
export const SCHEMA_VERSION = 1;

export const CONNECTION_SETTINGS = `
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -65536;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
`;

/** Built when a first sync ends, which is far quicker than keeping them up page by page. */
export const LEAD_INDEXES = {
  leadsOnBoard: '(stage, stageChangedAt, ownerId, source, examIds)',
  leadsByCreation: '(createdAt, stage, searchName, phone)',
  leadsByContact: '(lastContactAt, createdAt, stage, searchName, phone)',
  leadsByPhone: '(phoneTail)',
  leadsWaiting: '(lastInboundAt) WHERE waiting = 1',
};

/**
 * Screens read `leads`, `interactions` and `reminders`: the server's rows with the outbox applied.
 * While a command covers a lead, the server's own rows for it wait in `covered`.
 */
export const SCHEMA = `
  CREATE TABLE leads (
    id TEXT PRIMARY KEY, clinicId TEXT, name TEXT, phone TEXT, phoneNormalized TEXT, source TEXT,
    examIds TEXT, ownerId TEXT, stage TEXT, stageChangedAt TEXT, scheduledAt TEXT, lossReason TEXT,
    createdAt TEXT, updatedAt TEXT, updatedBy TEXT, version INTEGER, origin TEXT, trail TEXT,
    firstResponseAt TEXT, lastInboundAt TEXT, lastActionAt TEXT, lastContactAt TEXT,
    lastMoveAt TEXT, lastMoveId TEXT, anchor TEXT, pending INTEGER, searchName TEXT,
    phoneTail TEXT, waiting INTEGER, notes TEXT
  );

  CREATE TABLE leadNumbers (number INTEGER PRIMARY KEY, leadId TEXT UNIQUE);
  CREATE TABLE interactions (
    leadNumber INTEGER, id TEXT, clinicId TEXT, leadId TEXT, memberId TEXT, type TEXT, text TEXT,
    at TEXT, move TEXT, pendingKey TEXT, PRIMARY KEY (leadNumber, id)
  );
  CREATE INDEX interactionsPending ON interactions (pendingKey) WHERE pendingKey IS NOT NULL;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY, clinicId TEXT, leadId TEXT, memberId TEXT, kind TEXT, dueAt TEXT,
    status TEXT, notifiedAt TEXT, automatic INTEGER, pending INTEGER
  );
  CREATE INDEX remindersOfLead ON reminders (leadId);
  CREATE INDEX remindersOpen ON reminders (memberId, dueAt) WHERE status = 'open';

  CREATE TABLE covered (leadId TEXT PRIMARY KEY, serverRows TEXT);
  CREATE TABLE removedLeads (id TEXT PRIMARY KEY, reason TEXT, mergedInto TEXT);
  CREATE TABLE copyState (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT);

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT, owner TEXT, key TEXT, leadId TEXT, state TEXT,
    holdsLead INTEGER, json TEXT
  );
  CREATE INDEX outboxByState ON outbox (owner, state);
  CREATE INDEX outboxOfLead ON outbox (leadId, holdsLead);
`;
