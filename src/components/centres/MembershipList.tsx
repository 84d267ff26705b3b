import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../providers/ServicesContext';
import { LongWordScaleLimit } from '../account/LongWordScaleLimit';
import { Pill } from '../feedback/Pill';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

/** Tapping a membership switches to it. Shows nothing when the user has none. */
export function MembershipList() {
  const { t } = useTranslation('connect');
  const { session, sessionStore } = useServices();
  const { profile, membershipId } = useStore(sessionStore);
  if (!profile?.memberships.length) {
    return null;
  }

  return (
    <ListGroup title={t('switch.yourCentres')}>
      {profile.memberships.map((membership) => {
        const { id, role, centre, holderName } = membership;
        const isCurrent = id === membershipId;
        const subtitle = t(`switch.${role}`, { town: centre.town, name: holderName });
        return (
          <LongWordScaleLimit key={id} text={subtitle}>
            <ListRow
              title={centre.name}
              subtitle={subtitle}
              leading={
                role === 'holder' ? (
                  <IconTile name="map-marker-outline" />
                ) : (
                  <IconTile name="account-heart-outline" tone="pink" />
                )
              }
              trailing={isCurrent && <Pill tone="primary" label={t('switch.current')} />}
              onPress={isCurrent ? undefined : () => session.switchMembership(membership)}
            />
          </LongWordScaleLimit>
        );
      })}
    </ListGroup>
  );
}
