import { z } from 'zod';
import { enrolmentStatus, enrolmentType } from '../tables/enrolments.js';
import { activity } from '../tables/pathways.js';
import { checkoutInputSchema, checkoutSchema, invoiceSchema, paymentSchema } from './billing.js';
import { idSchema } from './common.js';
import { siblingHintSchema } from './siblingHints.js';
import { studentSchema } from './students.js';

export const bookingTypeSchema = z.enum(enrolmentType.enumValues).meta({ id: 'BookingType' });

export const bookableProgramSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    activity: z.enum(activity.enumValues),
    pathwayId: idSchema,
    pathwayName: z.string(),
  })
  .meta({ id: 'BookableProgram' });

export const bookingOptionSchema = z
  .object({
    type: bookingTypeSchema,
    classId: idSchema,
    sessionId: idSchema.nullable().describe('Set for a single booking'),
    termName: z.string().nullable(),
    weekday: z.int().describe("The class's usual day: 1 is Monday, 7 is Sunday"),
    startTime: z.string().describe("The class's usual time, `HH:mm` in the centre's timezone"),
    durationMin: z.int(),
    venue: z.string(),
    instructor: z.string(),
    firstStartsAt: z.iso.datetime(),
    lastStartsAt: z.iso.datetime(),
    sessionCount: z.int(),
    pricePerSession: z.string(),
    amount: z.string(),
    siblingHint: siblingHintSchema.nullable(),
    availableSpotCount: z.int().describe('Includes a spot that is held for this student'),
    waitingCount: z.int().describe("The length of the class's waiting list"),
    conflict: z
      .enum(['already_booked', 'session_overlap'])
      .nullable()
      .describe('When set, this student cannot book the option'),
  })
  .meta({ id: 'BookingOption' });

export type BookingOption = z.output<typeof bookingOptionSchema>;

export const bookableClassesSchema = z
  .object({
    level: z
      .object({ id: idSchema, name: z.string() })
      .nullable()
      .describe('Null when the student needs an assessment. No options are listed then'),
    bookingTypes: z
      .array(bookingTypeSchema)
      .describe('The types that this level offers, even when all their options are full'),
    upfrontOptions: z.array(bookingOptionSchema),
    singleOptions: z.array(bookingOptionSchema),
    fullOptions: z.array(bookingOptionSchema).describe('Upfront options that take a waiting list'),
    checkout: checkoutSchema,
  })
  .meta({ id: 'BookableClasses' });

export type BookableClasses = z.output<typeof bookableClassesSchema>;

export const termOfferSchema = z
  .object({
    student: studentSchema,
    program: bookableProgramSchema,
    levelName: z.string(),
    option: bookingOptionSchema.describe('Can be full, or have a conflict'),
    checkout: checkoutSchema,
    heldUntil: z.iso.datetime().nullable().describe('Set while a spot is held for the student'),
    canMoveInstead: z
      .boolean()
      .describe('The student has an enrolment that can move to this class'),
  })
  .meta({ id: 'TermOffer' });

export type TermOffer = z.output<typeof termOfferSchema>;

export const bookingTargetSchema = z.object({
  studentId: idSchema,
  classId: idSchema,
  sessionId: idSchema
    .nullish()
    .describe('Books this one session. Without it, the rest of the term is booked upfront'),
});

export type BookingTarget = z.output<typeof bookingTargetSchema>;

export const bookingInputSchema = bookingTargetSchema.extend(checkoutInputSchema.shape);

export type BookingInput = z.output<typeof bookingInputSchema>;

export const bookingSchema = z
  .object({
    enrolmentId: idSchema,
    status: z.enum(enrolmentStatus.enumValues),
    payment: paymentSchema
      .nullable()
      .describe('Null when paying at reception, or for a free class'),
    invoice: invoiceSchema.nullable().describe('Unpaid when paying at reception'),
  })
  .meta({ id: 'Booking' });

export type Booking = z.output<typeof bookingSchema>;
