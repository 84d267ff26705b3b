import { randomUUID } from 'node:crypto';
import type { GatewayCard, GatewayCheckout } from '../../src/integrations/paymentGateway.js';

export interface TestCard {
  id: string;
  brand: string;
  lastFour: string;
  label: string;
  /** The status after the payer submits the card on the hosted page. */
  checkoutStatus: GatewayCheckout['status'];
  /** The status of a charge once the card has been saved. */
  chargeStatus: GatewayCheckout['status'];
}

export const TEST_CARDS = [
  {
    id: 'succeeds',
    brand: 'Visa',
    lastFour: '4242',
    label: 'Succeeds',
    checkoutStatus: 'succeeded',
    chargeStatus: 'succeeded',
  },
  {
    id: 'declines',
    brand: 'Visa',
    lastFour: '0002',
    label: 'Is declined',
    checkoutStatus: 'declined',
    chargeStatus: 'declined',
  },
  {
    id: 'settles-late',
    brand: 'Mastercard',
    lastFour: '4444',
    label: 'Settles late',
    checkoutStatus: 'processing',
    chargeStatus: 'processing',
  },
  {
    id: 'declines-when-saved',
    brand: 'Mastercard',
    lastFour: '0341',
    label: 'Succeeds now, is declined once saved',
    checkoutStatus: 'succeeded',
    chargeStatus: 'declined',
  },
] as const satisfies TestCard[];

export type TestCardId = (typeof TEST_CARDS)[number]['id'];

export function findTestCard(cardId: string | undefined): TestCard | undefined {
  return TEST_CARDS.find((card) => card.id === cardId);
}

/** The reference names its test card, so that a saved card still works after a restart. */
export function createCardReference(card: TestCard): string {
  return `${card.id}_${randomUUID()}`;
}

export function findReferencedCard(reference: string): TestCard | undefined {
  return findTestCard(reference.split('_')[0]);
}

export function toGatewayCard(
  { brand, lastFour }: TestCard,
  reference: string | null,
): GatewayCard {
  return { reference, brand, lastFour, expiryMonth: 8, expiryYear: 2034 };
}
