/** Sizes that forms, the server and the importer all hold to. Text is counted in UTF-16 units. */
export const LIMITS = {
  name: 200,
  email: 254,
  notes: 20_000,
  interactionText: 2000,
  examName: 80,
  examsPerLead: 50,
  lossReason: 80,
  lossReasons: 50,
} as const;

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';
