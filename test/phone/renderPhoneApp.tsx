import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { buildBillingOverview } from '../fixtures/billing';
import { buildSessionDetail } from '../fixtures/absences';
import { swimming } from '../fixtures/booking';
import { buildHome } from '../fixtures/schedule';
import { mia } from '../fixtures/students';
import { createTestServices } from '../support/createTestServices';
import { pressButton } from '../support/pressButton';

/** Renders the whole app on Home, for a holder with one student and one lesson. */
export async function renderPhoneApp(services = createTestServices()) {
  services.api.respondTo('GET /v1/home', buildHome());
  services.api.respondTo('GET /v1/attendances/{attendanceId}', buildSessionDetail());
  services.api.respondTo('GET /v1/students', [mia]);
  services.api.respondTo('GET /v1/programs', [swimming]);
  services.api.respondTo('GET /v1/billing', buildBillingOverview());
  render(<App services={services} />);
  await screen.findByText('Swimming · Stage 3');
  return services;
}

export async function openSecondBookingStep(): Promise<void> {
  await pressButton('Book a class');
  await pressButton('Continue');
  await screen.findByText('Step 2 of 5');
}

export async function openAbsenceSheet(): Promise<void> {
  await pressButton(/Swimming · Stage 3/);
  await pressButton('Report absence');
}

export async function openEditedForm(): Promise<void> {
  await pressButton('Book a class');
  await pressButton('Add a student');
  await userEvent.paste(await screen.findByLabelText('First name'), 'Leo');
}
