import { useState } from 'react';
import type { Schema } from '../services/apiTypes';

/** The saved card is the default for as long as `checkout`, which can reload, allows it. */
export function useSavedCardChoice(checkout: Schema<'Checkout'>) {
  const [prefersSavedCard, setPrefersSavedCard] = useState(true);
  return {
    useSavedCard: prefersSavedCard && checkout.method === 'saved_card',
    setUseSavedCard: setPrefersSavedCard,
  };
}
