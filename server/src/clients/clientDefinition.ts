import { deleteClientAppointments } from '../booking/appointmentDeletion';
import { parseEmailAddress } from '../http/emailAddress';
import type { RecordDefinition } from '../sync/recordDefinition';
import type { Client, ClientInput } from '../types/api.generated';

export const clientDefinition: RecordDefinition<ClientInput, Client> = {
  collection: 'clients',
  tableName: 'clients',
  parseFields: (input) => ({
    name: input.name.trim(),
    email: input.email?.trim() ? parseEmailAddress(input.email) : null,
    phone: input.phone?.trim() || null,
    notes: input.notes ?? '',
    allergies: input.allergies ?? '',
    patchTestDate: input.patchTestDate ?? null,
  }),
  // Foreign keys delete the client's other records, and triggers then delete their image files.
  beforeDelete: deleteClientAppointments,
};
