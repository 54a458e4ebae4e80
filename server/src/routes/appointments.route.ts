import { createRoute } from '@hono/zod-openapi';
import { appointmentSchema } from '@metabolic/core/schemas/coaching';
import { z } from 'zod';
import { signedIn } from '../middleware/signedIn';
import { cancelAppointment, confirmAppointment, listAppointments } from '../services/appointments';
import { ID_PARAM, jsonAnswer, REFUSALS, routeGroup } from './contract';

const tags = ['Appointments'];
const responses = { 200: jsonAnswer(appointmentSchema, 'The appointment as it now stands.'), ...REFUSALS };

const list = createRoute({
  method: 'get',
  path: '/appointments',
  tags,
  summary: "List the caller's appointments",
  description: "All of a member's. A coach gets those to come and those of the last 30 days.",
  ...signedIn(),
  responses: { 200: jsonAnswer(z.array(appointmentSchema), 'In order of their start.'), ...REFUSALS },
});

const confirm = createRoute({
  method: 'post',
  path: '/appointments/{id}/confirm',
  tags,
  summary: 'Confirm an appointment',
  description: 'For its coach.',
  ...signedIn('coach'),
  request: { params: ID_PARAM },
  responses,
});

const cancel = createRoute({
  method: 'post',
  path: '/appointments/{id}/cancel',
  tags,
  summary: 'Cancel an appointment',
  description:
    'Its member may until 2 hours before the start (then 422 `too_late`), which reopens the slot. Its coach may until the end, which withdraws the slot.',
  ...signedIn(),
  request: { params: ID_PARAM },
  responses,
});

export const appointmentRoutes = routeGroup()
  .openapi(list, async (c) => c.json(await listAppointments(c.var.backend, c.var.caller), 200))
  .openapi(confirm, async (c) =>
    c.json(await confirmAppointment(c.var.backend, c.var.caller, c.req.valid('param').id), 200),
  )
  .openapi(cancel, async (c) =>
    c.json(await cancelAppointment(c.var.backend, c.var.caller, c.req.valid('param').id), 200),
  );
