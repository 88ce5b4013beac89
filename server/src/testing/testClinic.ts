import { randomUUID } from 'node:crypto';

import type { Role } from '@clinic-crm/core/model';

import { hashPassword } from '../accounts/passwords';
import { openSession } from '../accounts/sessions';
import { enrolMember, foundClinic } from '../clinics/founding';
import type { RunningServer } from '../startServer';

import { apiClient } from './apiClient';

const PASSWORD = 'correct horse battery';

let passwordHash: Promise<string> | undefined;

async function newPerson(name: string) {
  passwordHash ??= hashPassword(PASSWORD);
  return { name, email: `${randomUUID()}@example.com`, passwordHash: await passwordHash };
}

export interface TestClinicOptions {
  name?: string;
  timeZone?: string;
  adminName?: string;
}

/** A new clinic with a signed-in admin. It takes a getter, so that it outlives a restart. */
export async function addTestClinic(
  server: () => RunningServer,
  { name = 'Clínica Teste', timeZone, adminName = 'Alice Admin' }: TestClinicOptions = {}
) {
  async function signIn(
    { name, email }: { name: string; email: string },
    { memberId, accountId }: { memberId: string; accountId: string }
  ) {
    const { db, services, url } = server();
    const token = await openSession(db, accountId, services.now());
    return {
      memberId,
      accountId,
      name,
      email,
      password: PASSWORD,
      token,
      ...apiClient(url, token),
    };
  }

  const founder = await newPerson(adminName);
  const { clinicId, ...ids } = await foundClinic(server().storeOf, {
    name,
    timeZone,
    admin: founder,
  });
  const store = () => server().storeOf(clinicId);

  async function addMember({
    role = 'staff',
    name = 'Sam Staff',
  }: { role?: Role; name?: string } = {}) {
    const person = await newPerson(name);
    return signIn(person, await store().write(tx => enrolMember(tx, { ...person, role })));
  }

  return {
    clinicId,
    admin: await signIn(founder, ids),
    addMember,
    get store() {
      return store();
    },
  };
}
