import { expect } from 'vitest';

import { readBoard } from '@/services/replica/boardQueries';

import type { apiClient } from '../../../server/src/testing/apiClient';
import { pullHistory, pullLeads } from '../../../server/src/testing/leadCalls';

import type { TestDevice } from './testDevice';

type Client = ReturnType<typeof apiClient>;

const byId = <Row extends { id: string }>(rows: Row[]) =>
  Object.fromEntries(rows.map(row => [row.id, row]));

export async function serverRows(client: Client) {
  const { leads, reminders, exams, members, clinic, removed } = await pullLeads(client);
  const { interactions } = await pullHistory(client);
  return { leads, reminders, interactions, exams, members, clinic, removed };
}

/** Row for row, with nothing left marked as pending. */
export async function expectEqualToServer(
  device: TestDevice,
  server: Awaited<ReturnType<typeof serverRows>>
): Promise<void> {
  const settled = (rows: { id: string }[]) => byId(rows.map(row => ({ ...row, pending: false })));
  const { clinic, members, exams } = device.engine.directory!;
  expect(
    {
      leads: byId((await device.leads()).map(({ anchor, ...lead }) => lead)),
      reminders: byId(await device.reminders()),
      interactions: byId(await device.history()),
      directory: [clinic, byId(members), byId(exams)],
    },
    'the device equals the server'
  ).toEqual({
    leads: settled(server.leads),
    reminders: settled(server.reminders),
    interactions: settled(server.interactions),
    directory: [server.clinic, byId(server.members), byId(server.exams)],
  });

  const unfiltered = { ownerId: null, source: null, examId: null };
  for (const { stage, count } of await device.engine.read(db =>
    readBoard(db, unfiltered, () => 1)
  )) {
    expect(count, `the count of ${stage}`).toBe(
      server.leads.filter(lead => lead.stage === stage).length
    );
  }
}
