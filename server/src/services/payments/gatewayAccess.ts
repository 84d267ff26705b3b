import {
  type CardSetupRequest,
  type GatewayCheckout,
  type PaymentGateway,
  PaymentGatewayError,
} from '../../integrations/paymentGateway.js';
import { AppError } from '../../models/AppError.js';
import type { Context } from '../context.js';

export function assertGatewayConfigured({ paymentGateway }: Context): void {
  if (!paymentGateway) {
    throw new AppError('card_payments_unavailable', 'No payment gateway is configured');
  }
}

/** Returns null when the outcome is unknown, so that the caller leaves its record pending. */
export async function callGateway<Result>(
  { paymentGateway, logger }: Context,
  sendRequest: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result | null> {
  try {
    return paymentGateway && (await sendRequest(paymentGateway));
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) {
      throw error;
    }
    logger.warn({ err: error }, 'Payment gateway request failed');
    return null;
  }
}

export function createGatewayUnavailableError(): AppError {
  return new AppError('payment_gateway_unavailable', 'The payment gateway did not answer');
}

export function describeHostedPage(
  { config }: Context,
  { code, name }: { code: string; name: string },
): CardSetupRequest {
  return { merchant: { code, name }, returnUrl: `${config.PUBLIC_URL}/payment-return` };
}

export function getTransferStatus({ status }: GatewayCheckout) {
  if (status === 'awaiting_payer' || status === 'processing') {
    return 'pending';
  }
  return status === 'succeeded' ? 'succeeded' : 'failed';
}

export function getOpenCheckoutUrl({ status, checkoutUrl }: GatewayCheckout): string | null {
  return status === 'awaiting_payer' ? checkoutUrl : null;
}
