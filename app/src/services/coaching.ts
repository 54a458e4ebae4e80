import {
  appointmentSchema,
  coachedMemberSchema,
  inboxSchema,
  messageSchema,
  sharedLogsSchema,
  slotSchema,
  type Appointment,
  type CoachedMember,
  type Inbox,
  type Message,
  type NewSlot,
  type SharedLogs,
  type Slot,
} from '@metabolic/core/schemas/coaching';
import { z } from 'zod';
import { failureCode, type Api } from './api';

/** Every key starts with `all`, and those of one member with `member(id)`. */
export const coachingKeys = {
  all: ['coaching'],
  inbox: ['coaching', 'inbox'],
  appointments: ['coaching', 'appointments'],
  slots: ['coaching', 'slots'],
  member: (memberId: string): string[] => ['coaching', 'member', memberId],
} as const;

/** Null, rather than a failure, so that it replaces whatever was fetched before. */
function nullIfGone(error: unknown): null {
  if (failureCode(error) === 'not_found' || failureCode(error) === 'not_shared') return null;
  throw error;
}

async function read<Answer>(
  api: Api,
  schema: z.ZodType<Answer>,
  path: string,
  params?: object,
): Promise<Answer> {
  return schema.parse((await api.get(path, { params })).data);
}

export const fetchMessages = (api: Api, memberId: string, before?: number): Promise<Message[] | null> =>
  read(api, z.array(messageSchema), `/members/${memberId}/messages`, { before }).catch(nullIfGone);

export const fetchInbox = (api: Api, q: string, limit: number): Promise<Inbox> =>
  read(api, inboxSchema, '/inbox', { q, limit });

export const fetchMember = (api: Api, memberId: string): Promise<CoachedMember | null> =>
  read(api, coachedMemberSchema, `/members/${memberId}`).catch(nullIfGone);

export const fetchSharedLogs = (api: Api, memberId: string): Promise<SharedLogs | null> =>
  read(api, sharedLogsSchema, `/members/${memberId}/logs`).catch(nullIfGone);

export const fetchOpenSlots = (api: Api): Promise<Slot[]> => read(api, z.array(slotSchema), '/slots');

export const fetchAppointments = (api: Api): Promise<Appointment[]> =>
  read(api, z.array(appointmentSchema), '/appointments');

export const createSlot = (api: Api, slot: NewSlot): Promise<unknown> => api.post('/slots', slot);

export const removeSlot = (api: Api, id: string): Promise<unknown> => api.delete(`/slots/${id}`);

export const bookSlot = async (api: Api, id: string): Promise<Appointment> =>
  appointmentSchema.parse((await api.post(`/slots/${id}/book`)).data);

export const confirmAppointment = (api: Api, id: string): Promise<unknown> =>
  api.post(`/appointments/${id}/confirm`);

export const cancelAppointment = (api: Api, id: string): Promise<unknown> =>
  api.post(`/appointments/${id}/cancel`);
