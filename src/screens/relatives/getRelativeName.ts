import type { Schema } from '../../services/apiTypes';
import { formatEmail } from '../../utils/lineBreaks';

/** A relative has no name until they accept their invitation. */
export function getRelativeName({ name, email }: Schema<'Relative'>): string {
  return name ?? formatEmail(email);
}
