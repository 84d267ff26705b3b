import { screen } from '@testing-library/react-native';
import { buildMakeupOption } from '../../../test/fixtures/absences';
import { buildBookingOption } from '../../../test/fixtures/booking';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { MakeupOptionList } from '../absences/MakeupOptionList';
import { BookingOptionCard } from './BookingOptionCard';

it.each([
  ['same_time', /Same time as Leo’s lesson/],
  ['straight_before', /Straight before Leo’s lesson/],
  ['straight_after', /Straight after Leo’s lesson/],
] as const)('marks a class whose timing is %s', async (timing, name) => {
  const option = buildBookingOption({ siblingHint: { timing, firstName: 'Leo' } });

  await renderScreen(
    () => <BookingOptionCard option={option} isSelected={false} onSelect={jest.fn()} />,
    { services: createTestServices() },
  );

  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

it('marks only the make-up options that have a hint', async () => {
  const options = [
    buildMakeupOption({ siblingHint: { timing: 'same_time', firstName: 'Leo' } }),
    buildMakeupOption({ sessionId: 'session-without-hint' }),
  ];

  await renderScreen(
    () => <MakeupOptionList options={options} selectedSessionId={undefined} onSelect={jest.fn()} />,
    { services: createTestServices() },
  );

  expect(screen.getAllByRole('radio', { name: /Leo’s lesson/ })).toHaveLength(1);
});
