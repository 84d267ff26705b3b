import { z } from 'zod';
import {
  bookableClassesSchema,
  bookableProgramSchema,
  bookingInputSchema,
  bookingSchema,
  termOfferSchema,
} from '../../models/schemas/booking.js';
import { idSchema } from '../../models/schemas/common.js';
import { studentClassSchema } from '../../models/schemas/waitingLists.js';
import { createBooking } from '../../services/booking/createBooking.js';
import { getTermOffer } from '../../services/booking/getTermOffer.js';
import { listBookableClasses } from '../../services/booking/listBookableClasses.js';
import { listPrograms } from '../../services/booking/listPrograms.js';
import { defineRoute } from '../defineRoute.js';

export const bookingRoutes = [
  defineRoute(
    {
      operationId: 'listPrograms',
      summary: "List the centre's programs",
      method: 'get',
      path: '/v1/programs',
      access: 'holder',
      response: z.array(bookableProgramSchema),
    },
    ({ context, actor }) => listPrograms(context, actor),
  ),
  defineRoute(
    {
      operationId: 'listBookableClasses',
      summary: "List the classes with spots at a student's level",
      method: 'get',
      path: '/v1/students/{studentId}/programs/{programId}/classes',
      access: 'holder',
      params: z.object({ studentId: idSchema, programId: idSchema }),
      response: bookableClassesSchema,
    },
    ({ context, actor, params }) => listBookableClasses(context, actor, params),
  ),
  defineRoute(
    {
      operationId: 'getTermOffer',
      summary: "Price the rest of one class's term for a student",
      method: 'get',
      path: '/v1/students/{studentId}/classes/{classId}/offer',
      access: 'holder',
      params: studentClassSchema,
      response: termOfferSchema,
      errors: ['level_mismatch', 'booking_closed', 'booking_type_unavailable'],
    },
    ({ context, actor, params }) => getTermOffer(context, actor, params),
  ),
  defineRoute(
    {
      operationId: 'createBooking',
      summary: 'Book a session or a term, and start its payment',
      method: 'post',
      path: '/v1/bookings',
      access: 'holder',
      body: bookingInputSchema,
      response: bookingSchema,
      errors: [
        'account_overdue',
        'level_mismatch',
        'class_full',
        'already_booked',
        'session_overlap',
        'session_cancelled',
        'booking_closed',
        'booking_type_unavailable',
        'price_changed',
        'saved_card_unavailable',
        'idempotency_key_reused',
      ],
    },
    ({ context, actor, body }) => createBooking(context, actor, body),
  ),
];
