import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type {
  CardSetupRequest,
  GatewayCheckout,
  GatewayRefund,
  PaymentRequest,
  RefundRequest,
} from '../../src/integrations/paymentGateway.js';
import { isPositiveAmount, subtractAmount, sumAmounts } from '../../src/rules/money.js';
import {
  createCardReference,
  findReferencedCard,
  type TestCard,
  toGatewayCard,
} from './testCards.js';

export type CheckoutType = 'payment' | 'card_setup';

export interface CheckoutRecord extends Omit<GatewayCheckout, 'checkoutUrl'> {
  id: string;
  type: CheckoutType;
  /** Null when the id was cancelled before it was created. */
  request: (CardSetupRequest & Partial<PaymentRequest>) | null;
}

/** The test gateway's state, in memory. Emits `change` when a checkout changes outside an API call. */
export class GatewayLedger extends EventEmitter<{ change: [CheckoutRecord] }> {
  readonly checkouts = new Map<string, CheckoutRecord>();
  readonly refunds = new Map<string, RefundRequest & GatewayRefund>();
  readonly deletedCardReferences = new Set<string>();
  /** The status that a valid refund gets. */
  refundStatus: GatewayRefund['status'] = 'succeeded';

  constructor(private readonly settlementDelayMs?: number) {
    super();
  }

  createCheckout(type: CheckoutType, id: string, request: CheckoutRecord['request']) {
    const existing = this.checkouts.get(id);
    if (existing) {
      return existing;
    }
    const record: CheckoutRecord = {
      id,
      type,
      request,
      reference: `test_${randomUUID()}`,
      status: 'awaiting_payer',
      card: null,
    };
    this.checkouts.set(id, record);
    if (request?.cardReference) {
      this.chargeSavedCard(record, request.cardReference);
    }
    return record;
  }

  /** An unknown id is stored as cancelled, so that a delayed create cannot charge. */
  cancelCheckout(type: CheckoutType, id: string) {
    const record = this.createCheckout(type, id, null);
    if (record.status === 'awaiting_payer') {
      record.status = 'cancelled';
    }
    return record;
  }

  /** Applies the hosted page's form. `card` is undefined when the payer cancelled. */
  submitCheckout(record: CheckoutRecord, card: TestCard | undefined, shouldSave: boolean): void {
    if (record.status !== 'awaiting_payer') {
      return;
    }
    record.card = card ? toGatewayCard(card, shouldSave ? createCardReference(card) : null) : null;
    this.setStatus(record, card?.checkoutStatus ?? 'cancelled');
    this.emit('change', record);
  }

  /** Ends the `processing` state of a card that settles late. */
  settleCheckout(id: string, status: 'succeeded' | 'declined' = 'succeeded'): void {
    const record = this.checkouts.get(id);
    if (record?.status !== 'processing') {
      throw new Error(`Checkout ${id} has status ${record?.status}, expected processing`);
    }
    record.status = status;
    this.emit('change', record);
  }

  createRefund(id: string, request: RefundRequest): GatewayRefund {
    const existing = this.refunds.get(id);
    if (existing && existing.status !== 'pending') {
      return existing;
    }
    this.refunds.delete(id);
    const remainder = this.getNetCharge(request.paymentId);
    const isExcessive = isPositiveAmount(subtractAmount(request.amount, remainder));
    const refund = { ...request, status: isExcessive ? 'failed' : this.refundStatus } as const;
    this.refunds.set(id, refund);
    return refund;
  }

  /** The amount charged for one payment, less its refunds. */
  getNetCharge(paymentId: string): string {
    const payment = this.checkouts.get(paymentId);
    const charged = payment?.status === 'succeeded' ? payment.request?.amount : undefined;
    const refunds = [...this.refunds.values()].filter(
      (refund) => refund.paymentId === paymentId && refund.status !== 'failed',
    );
    return subtractAmount(charged ?? '0.00', sumAmounts(refunds));
  }

  private chargeSavedCard(record: CheckoutRecord, reference: string): void {
    const card = this.deletedCardReferences.has(reference)
      ? undefined
      : findReferencedCard(reference);
    record.card = card ? toGatewayCard(card, reference) : null;
    this.setStatus(record, card?.chargeStatus ?? 'declined');
  }

  private setStatus(record: CheckoutRecord, status: CheckoutRecord['status']): void {
    record.status = status;
    if (status === 'processing' && this.settlementDelayMs !== undefined) {
      setTimeout(() => this.settleCheckout(record.id), this.settlementDelayMs).unref();
    }
  }
}
