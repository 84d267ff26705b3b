import { z } from 'zod';
import type { Config } from '../config/config.js';
import {
  gatewayCheckoutSchema,
  gatewayRefundSchema,
  type PaymentGateway,
  PaymentGatewayError,
} from './paymentGateway.js';

/** Returns null when `PAYMENT_GATEWAY_URL` is not set: members then pay at reception. */
export function createHttpPaymentGateway(config: Config): PaymentGateway | null {
  const baseUrl = config.PAYMENT_GATEWAY_URL;
  if (!baseUrl) {
    return null;
  }
  if (!config.PAYMENT_GATEWAY_KEY) {
    throw new Error('PAYMENT_GATEWAY_KEY is required when PAYMENT_GATEWAY_URL is set');
  }

  async function sendRequest<Result>(
    schema: z.ZodType<Result>,
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    try {
      const response = await fetch(`${baseUrl}${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${config.PAYMENT_GATEWAY_KEY}`,
          'Content-Type': 'application/json',
        },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(config.PAYMENT_GATEWAY_TIMEOUT_MS),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(`Expected a 2xx status, received ${response.status}`);
      }
      return schema.parse(text ? JSON.parse(text) : undefined);
    } catch (error) {
      throw new PaymentGatewayError(`Gateway ${method} request failed`, { cause: error });
    }
  }

  const requestCheckout = (method: string, path: string, body?: object) =>
    sendRequest(gatewayCheckoutSchema, method, path, body);

  return {
    createPayment: (id, request) => requestCheckout('PUT', `/payments/${id}`, request),
    getPayment: (id) => requestCheckout('GET', `/payments/${id}`),
    cancelPayment: (id) => requestCheckout('POST', `/payments/${id}/cancel`),
    createRefund: (id, request) =>
      sendRequest(gatewayRefundSchema, 'PUT', `/refunds/${id}`, request),
    createCardSetup: (id, request) => requestCheckout('PUT', `/card-setups/${id}`, request),
    getCardSetup: (id) => requestCheckout('GET', `/card-setups/${id}`),
    cancelCardSetup: (id) => requestCheckout('POST', `/card-setups/${id}/cancel`),
    async deleteCard(reference) {
      await sendRequest(z.unknown(), 'DELETE', `/cards/${encodeURIComponent(reference)}`);
    },
  };
}
