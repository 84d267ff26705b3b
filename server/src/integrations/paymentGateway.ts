import { z } from 'zod';

// The types of the contract in docs/payment-gateway.md.

const gatewayCardSchema = z.object({
  /** Null unless the payer agreed to save the card. */
  reference: z.string().nullable(),
  brand: z.string(),
  lastFour: z.string().regex(/^\d{4}$/),
  expiryMonth: z.int().min(1).max(12),
  expiryYear: z.int().min(2000).max(2200),
});

/** The state of a payment or of a card set-up. */
export const gatewayCheckoutSchema = z.object({
  reference: z.string(),
  status: z.enum(['awaiting_payer', 'processing', 'succeeded', 'declined', 'cancelled']),
  checkoutUrl: z.url({ protocol: /^https?$/ }).nullable(),
  card: gatewayCardSchema.nullable(),
});

export const gatewayRefundSchema = z.object({ status: z.enum(['pending', 'succeeded', 'failed']) });

export type GatewayCard = z.output<typeof gatewayCardSchema>;
export type GatewayCheckout = z.output<typeof gatewayCheckoutSchema>;
export type GatewayRefund = z.output<typeof gatewayRefundSchema>;

export interface CardSetupRequest {
  /** The centre that the money belongs to. */
  merchant: { code: string; name: string };
  returnUrl: string;
}

export interface PaymentRequest extends CardSetupRequest {
  amount: string;
  currency: string;
  description: string;
  /** Charges this saved card. Null asks for the hosted page. */
  cardReference: string | null;
}

export interface RefundRequest {
  paymentId: string;
  amount: string;
}

/** The outcome of the call is unknown: it may or may not have taken effect. */
export class PaymentGatewayError extends Error {}

/** Every call is idempotent on its id, and throws `PaymentGatewayError` when it gets no valid answer. */
export interface PaymentGateway {
  createPayment(paymentId: string, request: PaymentRequest): Promise<GatewayCheckout>;
  getPayment(paymentId: string): Promise<GatewayCheckout>;
  /** Returns the resulting state, which is unchanged once the payer has submitted a card. */
  cancelPayment(paymentId: string): Promise<GatewayCheckout>;
  createRefund(refundId: string, request: RefundRequest): Promise<GatewayRefund>;
  createCardSetup(setupId: string, request: CardSetupRequest): Promise<GatewayCheckout>;
  getCardSetup(setupId: string): Promise<GatewayCheckout>;
  cancelCardSetup(setupId: string): Promise<GatewayCheckout>;
  deleteCard(cardReference: string): Promise<void>;
}
