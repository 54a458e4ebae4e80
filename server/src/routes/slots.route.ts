import { createRoute } from '@hono/zod-openapi';
import { appointmentSchema, newSlotSchema, slotSchema } from '@metabolic/core/schemas/coaching';
import { z } from 'zod';
import { signedIn } from '../middleware/signedIn';
import { bookSlot } from '../services/appointments';
import { createSlot, listOpenSlots, removeOpenSlot } from '../services/slots';
import { ID_PARAM, jsonAnswer, jsonBody, REFUSALS, routeGroup } from './contract';

const tags = ['Appointments'];

const list = createRoute({
  method: 'get',
  path: '/slots',
  tags,
  summary: 'List open slots',
  description: "A member gets the whole team's, and a coach their own.",
  ...signedIn(),
  responses: { 200: jsonAnswer(z.array(slotSchema), 'Soonest first.'), ...REFUSALS },
});

const create = createRoute({
  method: 'post',
  path: '/slots',
  tags,
  summary: 'Offer a slot',
  description: 'For coaches. Answers 422 `too_late` for the past, and 409 `overlap`.',
  ...signedIn('coach'),
  request: { body: jsonBody(newSlotSchema) },
  responses: { 200: jsonAnswer(slotSchema, 'The new slot.'), ...REFUSALS },
});

const remove = createRoute({
  method: 'delete',
  path: '/slots/{id}',
  tags,
  summary: 'Withdraw an open slot',
  description: 'For its coach. Answers 409 `slot_taken` if it is booked.',
  ...signedIn('coach'),
  request: { params: ID_PARAM },
  responses: { 204: { description: 'No longer on offer.' }, ...REFUSALS },
});

const book = createRoute({
  method: 'post',
  path: '/slots/{id}/book',
  tags,
  summary: 'Book a slot',
  description: 'For members. The loser of a race gets 409 `slot_taken`. The winner may repeat the request.',
  ...signedIn('member'),
  request: { params: ID_PARAM },
  responses: { 200: jsonAnswer(appointmentSchema, 'The appointment.'), ...REFUSALS },
});

export const slotRoutes = routeGroup()
  .openapi(list, async (c) => c.json(await listOpenSlots(c.var.backend, c.var.caller), 200))
  .openapi(create, async (c) =>
    c.json(await createSlot(c.var.backend, c.var.caller.userId, c.req.valid('json')), 200),
  )
  .openapi(remove, async (c) => {
    await removeOpenSlot(c.var.backend, c.var.caller.userId, c.req.valid('param').id);
    return c.body(null, 204);
  })
  .openapi(book, async (c) =>
    c.json(await bookSlot(c.var.backend, c.var.caller, c.req.valid('param').id), 200),
  );
