import type { SignedInDevice } from '@clinic-crm/core/sync';

import { api } from '../api';

export async function fetchDevices(): Promise<SignedInDevice[]> {
  return (await api.get<{ devices: SignedInDevice[] }>('/devices')).data.devices;
}

export async function signOutDevice(id: string): Promise<void> {
  await api.delete(`/devices/${id}`);
}
