import { ClinicReader } from './clinicReader';
import { readSnapshot, type DatabaseAddress } from './connection';
import { connect } from './database';

/** Lets a worker thread read one clinic, so that a long read holds up no request. */
export interface ReadTicket {
  address: DatabaseAddress;
  clinicId: string;
}

export async function readWithTicket<T>(
  { address, clinicId }: ReadTicket,
  read: (reader: ClinicReader) => Promise<T>
): Promise<T> {
  const connection = connect(address, { readonly: true });
  try {
    return await readSnapshot(connection.db, snapshot =>
      read(new ClinicReader(snapshot, clinicId))
    );
  } finally {
    await connection.close();
  }
}
