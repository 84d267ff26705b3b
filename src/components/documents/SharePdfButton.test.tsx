import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildInvoice } from '../../../test/fixtures/billing';
import { buildAward, buildProgress } from '../../../test/fixtures/progress';
import { mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { i18n } from '../../locales/i18n';
import { InvoiceDetailScreen } from '../../screens/billing/InvoiceDetailScreen';
import { AwardDetailScreen } from '../../screens/progress/AwardDetailScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';

const AWARD_CERTIFICATE = 'GET /v1/awards/{awardId}/certificate';
const LEVEL_CERTIFICATE = 'GET /v1/students/{studentId}/levels/{levelId}/certificate';
const RECEIPT = 'GET /v1/invoices/{invoiceId}/receipt';
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);

describe('on an award', () => {
  async function renderAward(award = buildAward({ seen: true })) {
    const services = createTestServices();
    services.api.respondTo('GET /v1/awards', [award]);
    services.api.respondTo(AWARD_CERTIFICATE, PDF_BYTES.buffer);
    await renderScreen(AwardDetailScreen, { services, params: { awardId: award.id } });
    return { ...services, button: await screen.findByRole('button', { name: 'Share' }) };
  }

  it('hands the certificate to the share sheet', async () => {
    const { shareSheet, button } = await renderAward();

    await userEvent.press(button);

    await waitFor(() =>
      expect(shareSheet.sharePdf).toHaveBeenCalledWith('Mia-Effort-certificate.pdf', PDF_BYTES),
    );
  });

  it('keeps path characters out of the file name', async () => {
    const student = { ...mia, firstName: 'Zoë/Jo?' };
    const { shareSheet, button } = await renderAward(buildAward({ seen: true, student }));

    await userEvent.press(button);

    await waitFor(() =>
      expect(shareSheet.sharePdf).toHaveBeenCalledWith('Zoë-Jo-Effort-certificate.pdf', PDF_BYTES),
    );
  });

  it('is busy until the download ends', async () => {
    const { api, button } = await renderAward();
    const respond = api.delay(AWARD_CERTIFICATE);

    await userEvent.press(button);
    await waitFor(() => expect(button).toBeBusy());
    respond(PDF_BYTES.buffer);

    await waitFor(() => expect(button).not.toBeBusy());
  });

  it('stays busy when the text size changes during the download', async () => {
    setWindowDimensions({ height: 568, fontScale: 1 });
    const { api, button } = await renderAward();
    api.delay(AWARD_CERTIFICATE);
    await userEvent.press(button);

    act(() => setWindowDimensions({ fontScale: 2 }));

    expect(await screen.findByRole('button', { name: 'Share', busy: true })).toBeOnTheScreen();
  });

  it('shows the error when the server refuses the certificate', async () => {
    const { api, button } = await renderAward();
    api.failWith(AWARD_CERTIFICATE, 'name_not_printable', 422);

    await userEvent.press(button);

    expect(await screen.findByText(i18n.t('errors:name_not_printable'))).toBeOnTheScreen();
  });

  it('shows an error when the phone cannot share the file', async () => {
    const { shareSheet, button } = await renderAward();
    shareSheet.sharePdf.mockRejectedValue(new Error('No space left on device'));

    await userEvent.press(button);

    expect(await screen.findByText(i18n.t('documents:shareFailed'))).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { network, button } = await renderAward();

    act(() => network.setConnected(false));

    expect(button).toBeDisabled();
  });
});

it('requests the certificate of the selected completed level', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/progress', [buildProgress()]);
  services.api.respondTo(LEVEL_CERTIFICATE, PDF_BYTES.buffer);
  await renderScreen(ProgressScreen, { services });

  await userEvent.press(await screen.findByLabelText('Stage 1, completed'));
  await userEvent.press(screen.getByRole('button', { name: 'Share certificate' }));

  await waitFor(() => expect(services.shareSheet.sharePdf).toHaveBeenCalled());
  expect(services.api.getInputs(LEVEL_CERTIFICATE)).toMatchObject([
    { path: { studentId: mia.id, levelId: 'stage-1' } },
  ]);
});

describe('on a paid invoice', () => {
  async function renderInvoice() {
    const services = createTestServices();
    const invoice = { ...buildInvoice({ status: 'paid', isOverdue: false }), payments: [] };
    services.api.respondTo('GET /v1/invoices/{invoiceId}', invoice);
    services.api.respondTo(RECEIPT, PDF_BYTES.buffer);
    await renderScreen(InvoiceDetailScreen, { services, params: { invoiceId: invoice.id } });
    return services;
  }

  it('hands the receipt to the share sheet', async () => {
    const { shareSheet } = await renderInvoice();

    await pressButton('Share receipt');

    await waitFor(() =>
      expect(shareSheet.sharePdf).toHaveBeenCalledWith('Receipt-1001.pdf', PDF_BYTES),
    );
  });

  it('still shares the receipt when the text size changes during the download', async () => {
    setWindowDimensions({ height: 568, fontScale: 1 });
    const { api, shareSheet } = await renderInvoice();
    const respond = api.delay(RECEIPT);
    await pressButton('Share receipt');

    act(() => setWindowDimensions({ fontScale: 2 }));
    respond(PDF_BYTES.buffer);

    await waitFor(() => expect(shareSheet.sharePdf).toHaveBeenCalled());
  });
});

it('deletes shared files on sign-out', () => {
  const { session, shareSheet } = createTestServices();

  session.endSession('voluntary');

  expect(shareSheet.deleteFiles).toHaveBeenCalled();
});
