import { replaceEqualDeep } from '@tanstack/react-query';
import type { SessionStore, SignOutReason } from '../stores/sessionStore';
import type { TokenStore } from '../stores/tokenStore';
import type { Schema } from './apiTypes';

interface SessionOptions {
  tokenStore: TokenStore;
  sessionStore: SessionStore;
}

/** The transitions of the auth session. None needs the network, so each works offline. */
export function createSession({ tokenStore, sessionStore }: SessionOptions) {
  function replaceTokens(newTokens: Schema<'TokenPair'> | null): void {
    tokenStore.setState(({ tokens, tokensToRevoke }) => ({
      tokens: newTokens,
      tokensToRevoke: tokens ? [...tokensToRevoke, tokens.refreshToken] : tokensToRevoke,
    }));
  }

  /**
   * Opens `membershipId`, or by default the user's membership at the chosen centre. With neither,
   * the user is signed in outside any membership and the app offers to join that centre.
   */
  function startSession({ tokens, profile }: Schema<'AuthResponse'>, membershipId?: string): void {
    const { centre } = sessionStore.getState();
    const membership = profile.memberships.find((candidate) =>
      membershipId ? candidate.id === membershipId : !centre || candidate.centre.id === centre.id,
    );
    replaceTokens(tokens);
    sessionStore.setState({
      profile,
      membershipId: membership?.id ?? null,
      centre: membership?.centre ?? centre,
      signOutReason: null,
    });
  }

  function endSession(signOutReason: SignOutReason): void {
    replaceTokens(null);
    sessionStore.setState({ profile: null, membershipId: null, signOutReason });
  }

  /** The iOS keychain outlives an uninstall, so a fresh install can find tokens with no profile. */
  function revokeOrphanedTokens(): void {
    // After a failed read of `sessionStore`, the profile may still be stored.
    const hasNoProfile = sessionStore.persist.hasHydrated() && !sessionStore.getState().profile;
    if (hasNoProfile && tokenStore.getState().tokens) {
      replaceTokens(null);
    }
  }

  /** Unchanged parts keep their identity, so that reloading the profile re-renders no screen. */
  function setProfile(profile: Schema<'Profile'>): void {
    sessionStore.setState((state) => ({ profile: replaceEqualDeep(state.profile, profile) }));
  }

  function switchMembership({ id, centre }: Schema<'Membership'>): void {
    sessionStore.setState({ membershipId: id, centre });
  }

  function removeMembership(membershipId: string): void {
    sessionStore.setState(({ profile }) => ({
      profile: profile && {
        ...profile,
        memberships: profile.memberships.filter(({ id }) => id !== membershipId),
      },
    }));
  }

  return {
    startSession,
    endSession,
    revokeOrphanedTokens,
    setProfile,
    switchMembership,
    removeMembership,
  };
}

export type Session = ReturnType<typeof createSession>;
