import type { LinkOpener } from '../../src/services/deviceInterfaces';

async function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinkOpener: LinkOpener = {
  openWebPage: openInNewTab,
  openPaymentPage: openInNewTab,
  openInOtherApp: openInNewTab,
};
