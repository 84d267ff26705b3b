import type { Schema } from '../../services/apiTypes';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../icons/Icon';

export const AWARD_KINDS: Schema<'AwardKind'>[] = ['effort', 'teamwork', 'perseverance', 'fun'];

export const AWARD_STYLES: Record<Schema<'AwardKind'>, { tone: Tone; icon: IconName }> = {
  effort: { tone: 'amber', icon: 'arm-flex' },
  teamwork: { tone: 'blue', icon: 'account-group' },
  perseverance: { tone: 'violet', icon: 'image-filter-hdr' },
  fun: { tone: 'pink', icon: 'party-popper' },
};
