import { screen, userEvent } from '@testing-library/react-native';
import { buildAward, buildPathway, buildProgress } from '../../../test/fixtures/progress';
import { leo } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { ProgressScreen } from './ProgressScreen';

const PUSH_PROMPT_TITLE = 'Don’t miss a thing';

async function renderProgress({
  progress = [buildProgress()],
  awards = [] as Schema<'Award'>[],
  services = createTestServices(),
} = {}) {
  services.api.respondTo('GET /v1/progress', progress);
  services.api.respondTo('GET /v1/awards', awards);
  const { onNavigate } = await renderScreen(ProgressScreen, { services });
  // The push prompt is the last part to load.
  await screen.findByText(progress.length > 0 ? PUSH_PROMPT_TITLE : 'Who’s learning?');
  return { services, onNavigate };
}

it("opens on the current level's skills", async () => {
  await renderProgress();

  expect(
    await screen.findByRole('tab', { name: 'Stage 2, current level, 1 of 2 skills' }),
  ).toBeSelected();
  expect(screen.getByLabelText('Push and glide, not yet achieved')).toBeOnTheScreen();
});

it("names a student's only pathway", async () => {
  await renderProgress();

  expect(screen.getByRole('heading', { name: 'Learn to Swim' })).toBeOnTheScreen();
});

it('shows the skills of a tapped level', async () => {
  await renderProgress();

  await userEvent.press(await screen.findByRole('tab', { name: 'Stage 3, locked' }));

  expect(screen.getByText('Log roll')).toBeOnTheScreen();
});

it('shows the pathway that is chosen', async () => {
  const levels = buildPathway().levels.map((level) => ({
    ...level,
    name: level.name.replace('Stage', 'Badge'),
  }));
  const gymnastics = buildPathway({ id: 'pathway-gym', name: 'Gymnastics', levels });
  await renderProgress({ progress: [buildProgress({ pathways: [buildPathway(), gymnastics] })] });

  await userEvent.press(await screen.findByRole('tab', { name: 'Gymnastics' }));

  expect(screen.getByText('Badge 2 skills')).toBeOnTheScreen();
});

it('offers booking for a chosen student who has no level', async () => {
  await renderProgress({
    progress: [buildProgress(), buildProgress({ student: leo, pathways: [] })],
  });

  await userEvent.press(await screen.findByRole('radio', { name: 'Leo' }));

  expect(screen.getByText('Leo doesn’t have a level yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book a class' })).toBeOnTheScreen();
});

it('skips the student step when booking for a student who has no level', async () => {
  const { onNavigate } = await renderProgress({
    progress: [buildProgress({ student: leo, pathways: [] })],
  });

  await userEvent.press(screen.getByRole('button', { name: 'Book a class' }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'BookProgram', params: { student: leo } }),
  );
});

it('offers no booking to a relative of a student who has no level', async () => {
  await renderProgress({
    progress: [buildProgress({ pathways: [] })],
    services: createTestServices({ role: 'relative' }),
  });

  expect(await screen.findByText('Mia doesn’t have a level yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book a class' })).toBeNull();
});

it('offers to add a student when the account has none', async () => {
  await renderProgress({ progress: [] });

  expect(await screen.findByRole('button', { name: 'Add a student' })).toBeOnTheScreen();
});

it("shows a scheduled assessment in the centre's timezone", async () => {
  const assessment = {
    id: 'assessment',
    programId: 'program',
    programName: 'Swimming',
    status: 'scheduled' as const,
    scheduledAt: '2027-01-16T07:30:00Z',
    venue: 'Teaching Pool',
    createdAt: '2027-01-10T10:00:00Z',
  };
  await renderProgress({
    progress: [buildProgress({ pathways: [], openAssessments: [assessment] })],
  });

  expect(await screen.findByText('Saturday 16 January at 07:30 · Teaching Pool')).toBeOnTheScreen();
});

it('celebrates a level completed this week until it is dismissed', async () => {
  await renderProgress({
    progress: [buildProgress({ pathways: [buildPathway({}, '2027-01-05')] })],
  });
  await screen.findByText('Mia completed Stage 1!');

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText('Mia completed Stage 1!')).toBeNull();
});

it('plays one haptic for a level completed this week', async () => {
  const { services } = await renderProgress({
    progress: [buildProgress({ pathways: [buildPathway({}, '2027-01-05')] })],
  });

  await screen.findByText('Mia completed Stage 1!');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('does not celebrate a level completed more than a week ago', async () => {
  await renderProgress({
    progress: [buildProgress({ pathways: [buildPathway({}, '2027-01-04')] })],
  });

  await screen.findByText('Stage 2 skills');

  expect(screen.queryByText('Mia completed Stage 1!')).toBeNull();
});

it('opens an unseen award from the strip', async () => {
  const { onNavigate } = await renderProgress({ awards: [buildAward()] });

  await userEvent.press(await screen.findByRole('button', { name: 'New Effort award, Today' }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'AwardDetail', params: { awardId: 'award-effort' } }),
  );
});

it("points to another student's unseen award", async () => {
  await renderProgress({ awards: [buildAward({ student: leo })] });

  expect(await screen.findByText('Leo has a new award')).toBeOnTheScreen();
});

it('asks the system for push permission only after the prompt is accepted', async () => {
  const { services } = await renderProgress();
  const allowButton = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(services.push.permission).toBe('undetermined');

  await userEvent.press(allowButton);

  expect(services.push.permission).toBe('granted');
});

it('offers Retry when progress fails to load', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/progress', 'internal_error', 500);

  await renderScreen(ProgressScreen, { services });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('when awards fail to load', () => {
  async function renderWithoutAwards() {
    const services = createTestServices();
    services.api.respondTo('GET /v1/progress', [buildProgress()]);
    services.api.failWith('GET /v1/awards', 'internal_error', 500);
    await renderScreen(ProgressScreen, { services });
    await screen.findByText('We couldn’t load awards');
    await screen.findByText(PUSH_PROMPT_TITLE);
    return services;
  }

  it('keeps the Awards heading above the error', async () => {
    await renderWithoutAwards();

    expect(screen.getByRole('heading', { name: 'Awards' })).toBeOnTheScreen();
  });

  it('loads them on Retry', async () => {
    const { api } = await renderWithoutAwards();
    api.respondTo('GET /v1/awards', [buildAward()]);

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: /Effort award/ })).toBeOnTheScreen();
  });
});
