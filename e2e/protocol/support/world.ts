import { addLead } from '../../../server/src/testing/leadCalls';
import type { TestServer } from '../../../server/src/testing/testServer';

import { expectEqualToServer, serverRows } from './equality';
import { TestDevice, type Network } from './testDevice';

/** A clinic with one lead, a synced device of the attendant's, and the admin as their colleague. */
export async function clinicWithDevice(server: TestServer) {
  const clinic = await server.addClinic();
  const { admin } = clinic;
  const staff = await clinic.addMember();
  const lead = await addLead(admin, { name: 'Ana Teste' });
  const device = await TestDevice.synced(server, staff);
  const onServer = () => serverRows(admin);
  const leadOnServer = async () => (await onServer()).leads.find(({ id }) => id === lead.id)!;
  return {
    clinic,
    admin,
    staff,
    lead,
    device,
    onServer,
    leadOnServer,
    colleagueEdits: async (changes: object) =>
      admin.patch(`/leads/${lead.id}`, { version: (await leadOnServer()).version, ...changes }),
    expectInStep: async () => expectEqualToServer(device, await onServer()),
    causes: async () => (await device.inReview()).map(({ cause }) => cause?.code),
  };
}

/** The server commits every write, and none of its replies to them arrives. */
export const LOSES_WRITE_REPLIES: Network = async (request, deliver) => {
  const reply = await deliver(request);
  return request.method === 'GET' ? reply : { kind: 'timeout' };
};

export const inPagesOf =
  (limit: number): Network =>
  (request, deliver) =>
    deliver({ ...request, path: request.path.replace(/limit=\d+/, `limit=${limit}`) });

/** Holds back the reply to the first request that matches, until `release` is called. */
export function holdingReply(matches: (request: Parameters<Network>[0]) => boolean) {
  let release!: () => void;
  let noteHeld!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  const held = new Promise<void>(resolve => (noteHeld = resolve));
  const network: Network = async (request, deliver) => {
    const reply = await deliver(request);
    if (matches(request)) {
      noteHeld();
      await released;
    }
    return reply;
  };
  return { network, held, release };
}
