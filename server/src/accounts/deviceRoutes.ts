import type { Instant } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import type { SignedInDevice } from '@clinic-crm/core/sync';

import { defineRoute, idParams, type MemberGrant, type RouteGroup } from '../http/route';
import { FLAG, listOf, NUMBER, objectShape, orNull, TEXT } from '../http/shapes';

import { idleSince } from './sessions';

const deviceShape = objectShape<SignedInDevice>({
  id: TEXT,
  memberId: TEXT,
  name: TEXT,
  signedInAt: TEXT,
  lastSyncAt: orNull(TEXT),
  unsent: NUMBER,
  current: FLAG,
});

/** A member's own devices; for an admin, the whole clinic's. */
async function devicesFor({ store, caller }: MemberGrant, now: Instant): Promise<SignedInDevice[]> {
  const devices = await store
    .select('members')
    .innerJoin('sessions as s', 's.accountId', 'members.accountId')
    .select(['s.id', 'members.id as memberId', 's.deviceName as name', 's.createdAt as signedInAt'])
    .select(['s.lastSyncAt', 's.unsent'])
    .where('members.active', '=', 1)
    .where('s.lastUsedAt', '>=', idleSince(now))
    .$if(caller.role !== 'admin', query => query.where('members.id', '=', caller.memberId))
    .orderBy('s.createdAt', 'desc')
    .execute();
  return devices.map(device => ({ ...device, current: device.id === caller.sessionId }));
}

export const deviceRoutes: RouteGroup = ({ now, sockets }) => [
  defineRoute({
    method: 'GET',
    url: '/devices',
    summary: "List my signed-in devices, or as an admin the clinic's",
    access: 'member',
    answer: objectShape({ devices: listOf(deviceShape) }),
    handle: async grant => ({ devices: await devicesFor(grant, now()) }),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/devices/:id',
    summary: 'Sign a device out',
    access: 'member',
    params: idParams,
    status: 204,
    handle: async ({ params: { id }, ...grant }) => {
      const devices = await devicesFor(grant, now());
      if (!devices.some(device => device.id === id)) throw new Refusal(404, 'not_found');
      await grant.store.accounts.deleteFrom('sessions').where('id', '=', id).execute();
      sockets.cutSession(id);
    },
  }),
];
