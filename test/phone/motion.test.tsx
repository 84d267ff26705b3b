import { render, renderHook, screen } from '@testing-library/react-native';
import { CardStyleInterpolators } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { Skeleton } from '../../src/components/feedback/Skeleton';
import { Confetti } from '../../src/components/illustrations/Confetti';
import { SpringIn } from '../../src/components/illustrations/SpringIn';
import { SuccessIllustration } from '../../src/components/illustrations/SuccessIllustration';
import { i18n } from '../../src/locales/i18n';
import { useStackOptions } from '../../src/routes/useStackOptions';
import { absentSessionDetail } from '../fixtures/absences';
import { pressButton } from '../support/pressButton';
import { openAbsenceSheet, renderPhoneApp } from './renderPhoneApp';

// Reanimated reads the setting once, on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const celebrations = [
  { name: 'SpringIn', element: <SpringIn /> },
  { name: 'Confetti', element: <Confetti /> },
  { name: 'SuccessIllustration', element: <SuccessIllustration hasConfetti /> },
];

function getAnimationDurations() {
  return screen
    .UNSAFE_getAllByType(Animated.View)
    .map(({ props }) => StyleSheet.flatten<CSSAnimationProperties>(props.style)?.animationDuration)
    .filter((duration) => duration !== undefined);
}

describe('by default', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  it.each(celebrations)('animates $name for 250 ms', ({ element }) => {
    render(element);

    expect(new Set(getAnimationDurations())).toEqual(new Set([250]));
  });

  it('plays a haptic when an absence is reported', async () => {
    const { api, haptics } = await renderPhoneApp();
    api.respondTo('PUT /v1/attendances/{attendanceId}/absence', absentSessionDetail);
    await openAbsenceSheet();

    await pressButton('Confirm absence');

    await screen.findByText(i18n.t('absences:report.successWithCredit', { name: 'Mia' }));
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('with reduced motion', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

  it.each([...celebrations, { name: 'Skeleton', element: <Skeleton blockHeights={[60]} /> }])(
    'does not animate $name',
    ({ element }) => {
      render(element);

      expect(getAnimationDurations()).toEqual([]);
    },
  );

  it('fades between screens', () => {
    const { result } = renderHook(useStackOptions);

    expect(result.current.cardStyleInterpolator).toBe(CardStyleInterpolators.forFadeFromCenter);
  });
});
