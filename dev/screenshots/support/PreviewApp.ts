import { expect, type Page, type Request, type Route } from '@playwright/test';
import type { Endpoint, EndpointResponse, Schema } from '../../../src/services/apiTypes';
import type { Preview } from '../../../test/browser/support/fixtures';
import { SEEDED_PASSWORD, seededEmails } from '../../seededLogins';
import { createHttpClient } from '../../../test/stack/createHttpClient';
import { createTestUser, type TestUser } from '../../../test/stack/families';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const IDLE_DURATION_MS = 250;

/** Opens the preview and controls what its API requests return. */
export class PreviewApp {
  private readonly activeRequests = new Set<Request>();
  private readonly stalledRoutes: Route[] = [];

  constructor(
    private readonly page: Page,
    private readonly preview: Preview,
  ) {
    page.on('request', (request) => this.activeRequests.add(request));
    page.on('requestfinished', (request) => this.activeRequests.delete(request));
    page.on('requestfailed', (request) => this.activeRequests.delete(request));
  }

  /** Opens a fresh install, with `storedStates` as the persisted stores' contents by key. */
  async open(path = '/', storedStates: Record<string, object> = {}): Promise<void> {
    await this.page.addInitScript((states) => {
      for (const [key, state] of Object.entries(states)) {
        localStorage[key] ??= JSON.stringify({ state, version: 0 });
      }
    }, storedStates);
    // The app's request timeout would turn a stalled request into an error during the capture.
    await this.page.addInitScript(() => {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} });
    });
    await this.dropReadMarks();
    await this.page.goto(path);
    await this.page.locator('#root [role]').first().waitFor({ state: 'attached' });
    // The browser loads a font on first use, which is too late for a scene that goes offline.
    await this.page.evaluate(async () => {
      const loads: Promise<FontFace>[] = [];
      document.fonts.forEach((font) => loads.push(font.load()));
      await Promise.all(loads);
    });
    await this.waitUntilIdle();
  }

  /** Opens the app signed in as a seeded user, or as one that the scene has registered. */
  async signIn(login: keyof typeof seededEmails | TestUser = 'family', path = '/') {
    const user = typeof login === 'string' ? await this.getSeededUser(login) : login;
    const { tokens, profile, membership } = user;
    await this.open(path, {
      tokens: { tokens },
      session: { centre: membership.centre, profile, membershipId: membership.id },
      preferences: { hasSeenIntroduction: true },
    });
    return user;
  }

  /** Signs in through the API only. The result's `api` reads that user's data. */
  async getSeededUser(login: keyof typeof seededEmails): Promise<TestUser> {
    const { apiUrl } = this.preview.stackUrls;
    const response = await createHttpClient(apiUrl).request('POST /v1/auth/sign-in', {
      body: { email: seededEmails[login], password: SEEDED_PASSWORD },
    });
    return createTestUser(apiUrl, response);
  }

  /** Taps the visible button, tab, link or option whose accessible name contains `name`. */
  async tap(name: string | RegExp): Promise<void> {
    const roles = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;
    const controls = roles.map((role) => this.page.getByRole(role, { name }));
    await controls
      .reduce((union, control) => union.or(control))
      .first()
      .click();
    await this.waitUntilIdle();
  }

  /** Never answers `endpoint`: the loading state of a read, or the busy state of a write. */
  stall(endpoint: Endpoint): Promise<void> {
    return this.intercept(endpoint, async (route) => {
      this.activeRequests.delete(route.request());
      this.stalledRoutes.push(route);
    });
  }

  failWith(endpoint: Endpoint, code: Schema<'Error'>['code'] = 'internal_error', status = 500) {
    return this.intercept(endpoint, (route) =>
      route.fulfill({ status, headers: CORS_HEADERS, json: { code, message: code } }),
    );
  }

  /** Answers `endpoint` without calling the server. */
  respondTo<E extends Endpoint>(endpoint: E, response: EndpointResponse<E>): Promise<void> {
    return this.intercept(endpoint, (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: response }),
    );
  }

  /** Calls the server, and answers with what `edit` makes of its response. */
  editResponse<E extends Endpoint>(
    endpoint: E,
    edit: (response: EndpointResponse<E>) => EndpointResponse<E>,
  ): Promise<void> {
    return this.intercept(endpoint, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: edit(await response.json()) });
    });
  }

  async goOffline(): Promise<void> {
    await this.waitUntilIdle();
    await this.page.context().setOffline(true);
  }

  /** Resolves once no request, other than a stalled one, has been active for a moment. */
  async waitUntilIdle(): Promise<void> {
    do {
      await expect.poll(() => [...this.activeRequests].map((request) => request.url())).toEqual([]);
      await this.page.waitForTimeout(IDLE_DURATION_MS);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    } while (this.activeRequests.size > 0);
  }

  /** Goes offline and aborts stalled requests first, or the app's writes would reach the server. */
  async removeRoutes(): Promise<void> {
    await this.page.context().setOffline(true);
    await Promise.allSettled(this.stalledRoutes.map((route) => route.abort()));
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Opening Messages would otherwise clear the seeded unread count for every later scene. */
  private async dropReadMarks(): Promise<void> {
    await this.page.routeWebSocket(/socket\.io/, (socket) => {
      const server = socket.connectToServer();
      socket.onMessage((frame) => {
        if (!frame.includes('"message:read"')) {
          server.send(frame);
        }
      });
    });
  }

  private async intercept(endpoint: Endpoint, handleRoute: (route: Route) => Promise<void>) {
    const [method, pathTemplate = ''] = endpoint.split(' ');
    const pathPattern = new RegExp(`^${pathTemplate.replace(/\{\w+\}/g, '[^/]+')}$`);
    await this.page.route(
      (url) => url.origin === this.preview.stackUrls.apiUrl && pathPattern.test(url.pathname),
      (route) => (route.request().method() === method ? handleRoute(route) : route.fallback()),
    );
  }
}
