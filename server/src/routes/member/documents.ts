import { z } from 'zod';
import { idSchema } from '../../models/schemas/common.js';
import { studentParamsSchema } from '../../models/schemas/students.js';
import { getAwardCertificate, getLevelCertificate } from '../../services/documents/certificates.js';
import { getReceipt } from '../../services/documents/getReceipt.js';
import { defineRoute } from '../defineRoute.js';

export const documentRoutes = [
  defineRoute(
    {
      operationId: 'getLevelCertificate',
      summary: 'Download the certificate of a completed level',
      method: 'get',
      path: '/v1/students/{studentId}/levels/{levelId}/certificate',
      access: 'member',
      params: studentParamsSchema.extend({ levelId: idSchema }),
      downloadType: 'application/pdf',
      errors: ['name_not_printable'],
    },
    ({ context, actor, params }) => getLevelCertificate(context, actor, params),
  ),
  defineRoute(
    {
      operationId: 'getAwardCertificate',
      summary: 'Download the certificate of an award',
      method: 'get',
      path: '/v1/awards/{awardId}/certificate',
      access: 'member',
      params: z.object({ awardId: idSchema }),
      downloadType: 'application/pdf',
      errors: ['name_not_printable'],
    },
    ({ context, actor, params }) => getAwardCertificate(context, actor, params.awardId),
  ),
  defineRoute(
    {
      operationId: 'getReceipt',
      summary: 'Download the receipt of a paid invoice, with its refunds',
      method: 'get',
      path: '/v1/invoices/{invoiceId}/receipt',
      access: 'holder',
      params: z.object({ invoiceId: idSchema }),
      downloadType: 'application/pdf',
    },
    ({ context, actor, params }) => getReceipt(context, actor, params.invoiceId),
  ),
];
