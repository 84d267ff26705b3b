import { centreSchema, centreSettingsSchema } from '../../models/schemas/centres.js';
import { updateCentreSettings } from '../../services/centres/updateCentreSettings.js';
import { defineRoute } from '../defineRoute.js';

export const staffCentreRoutes = [
  defineRoute(
    {
      operationId: 'getCentreSettings',
      summary: "Read the centre's settings",
      method: 'get',
      path: '/v1/staff/centre',
      access: 'staff',
      response: centreSchema,
    },
    ({ actor }) => Promise.resolve(actor.centre),
  ),
  defineRoute(
    {
      operationId: 'updateCentreSettings',
      summary: "Change some of the centre's settings",
      method: 'patch',
      path: '/v1/staff/centre',
      access: 'staff',
      body: centreSettingsSchema.partial(),
      response: centreSchema,
      errors: ['timetable_conflict'],
    },
    ({ context, actor, body }) => updateCentreSettings(context, actor, body),
  ),
];
