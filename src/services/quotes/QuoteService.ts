import type { Clock } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { SessionService } from '@/services/session/SessionService';
import { TaskQueue } from '@/utils/TaskQueue';
import { getLocalUtcOffsetMinutes } from '@rules/calendarDates';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import {
  findRepeatedRequest,
  hasSameForm,
  pickFigures,
  pickForm,
  type QuoteForm,
} from '@rules/quoteRequests';

import {
  assertConsentGranted,
  assertPreviewIsSendable,
  listRecipients,
} from './eligibility';
import type { ConsentKey, QuoteRepository } from './QuoteRepository';
import {
  isOptedIn,
  type QuoteConsent,
  type QuoteDraft,
  type QuoteOverview,
  type QuotePreview,
  type QuoteRequest,
} from './QuoteRequest';

interface Dependencies {
  api: ApiClient;
  changes: ChangeFeed;
  clock: Clock;
  createId: () => string;
  session: SessionService;
}

/** `getOverview`, `saveDraft` and `withdrawConsent` work offline; the other commands reject with `ApiError`. */
export class QuoteService {
  /** `queue` serializes the server calls, so that an older response never overwrites a newer one. */
  private readonly queue = new TaskQueue();
  private sendingRequestId: string | null = null;
  private withdrawalCount = 0;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly repository: QuoteRepository,
  ) {}

  async getOverview(): Promise<QuoteOverview> {
    const userId = await this.dependencies.session.requireUserId();
    const { sendingRequestId } = this;
    const [state, requests] = await Promise.all([
      this.repository.getState(userId),
      this.repository.listRequests(userId),
    ]);
    return { ...state, requests, sendingRequestId };
  }

  async hasPendingWithdrawal(): Promise<boolean> {
    return (await this.getOverview()).isWithdrawalPending;
  }

  /** Does nothing unless `optedInAt` identifies the stored consent. */
  async saveDraft(draft: QuoteDraft, optedInAt: string | null): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    await this.repository.saveDraft({ userId, optedInAt }, draft);
  }

  /**
   * Calls `pushWithdrawal`, then stores the responses of `GET /quote-consent` and `GET
   * /quote-requests`.
   */
  syncConsent(): Promise<void> {
    return this.enqueue(async (userId) => {
      await this.pushWithdrawal(userId);
      await this.saveWithRequests(userId, await this.fetchConsent(userId));
    });
  }

  /** Updates `consent.eligibility` after a trip upload. Sends no request without consent. */
  refreshFigures(): Promise<void> {
    return this.enqueue(async (userId) => {
      if (!isOptedIn((await this.repository.getState(userId)).consent)) return;
      const consent = await this.fetchConsent(userId);
      await this.repository.saveServerState(userId, consent, null);
    });
  }

  /** A `withdrawConsent` call while the grant is in flight takes precedence over the grant. */
  grantConsent(consentVersion: string): Promise<void> {
    const { withdrawalCount } = this;
    const isSuperseded = (): boolean => this.withdrawalCount > withdrawalCount;
    return this.enqueue(async (userId) => {
      await this.pushWithdrawal(userId);
      if (isSuperseded()) return;
      const consent = await this.dependencies.api
        .request('put', '/quote-consent', {
          body: { consentVersion, textRevision: CONSENT_TEXT_REVISION },
          userId,
        })
        // The repeated `withdrawConsent` call sets `withdrawnAt` later than the server's
        // `grantedAt`.
        .finally(() => isSuperseded() && this.withdrawConsent());
      await this.repository.saveServerState(userId, consent, null);
      await this.repository.clearRemoteErasure(userId);
    });
  }

  /** Deletes the local copies immediately; the next `syncConsent` sends the withdrawal. */
  async withdrawConsent(): Promise<void> {
    const { clock, session } = this.dependencies;
    this.withdrawalCount++;
    const userId = await session.requireUserId();
    await this.repository.beginWithdrawal(userId, clock.getTime());
  }

  /** Makes the next `syncConsent` send the latest withdrawal again, after a restore of the server. */
  requeueWithdrawal(userId: string): Promise<void> {
    return this.repository.requeueWithdrawal(userId);
  }

  /**
   * Resolves to the id of the stored request, which is unacknowledged after a delivery failure.
   * A `form` that was already sent with the figures of `preview` resolves to the existing request.
   */
  submitRequest(form: QuoteForm, preview: QuotePreview): Promise<string> {
    const { clock, createId } = this.dependencies;
    return this.enqueue(async (userId) => {
      const { consent } = await this.repository.getState(userId);
      assertConsentGranted(consent, preview.optedInAt);
      const requests = await this.repository.listRequests(userId);
      const repeated = findRepeatedRequest(
        requests.filter(({ isAcknowledged }) => isAcknowledged),
        { ...form, ...preview },
        preview.insurerIds,
        clock.getTime(),
      );
      if (repeated) return repeated.id;

      assertPreviewIsSendable(consent, form.postcode, preview);
      const unacknowledged = requests.find(
        (request) => !request.isAcknowledged && hasSameForm(request, form),
      );
      const request: QuoteRequest = {
        id: unacknowledged?.id ?? createId(),
        ...pickForm(form),
        ...pickFigures(preview),
        status: 'error',
        createdAt: new Date(clock.getTime()).toISOString(),
        quotes: [],
        submissions: listRecipients(consent, form.postcode).map(
          ({ id, label }) => ({
            insurerId: id,
            insurerLabel: label,
            status: 'pending',
          }),
        ),
        isAcknowledged: false,
      };
      const key = { userId, optedInAt: consent.optedInAt };
      return this.sendRequest(key, request).catch((error: unknown) => {
        if (isDeliveryFailure(error)) return request.id;
        throw error;
      });
    });
  }

  /** Retries `requestId`. The server calls only the insurers whose submission is `failed`. */
  retryRequest(requestId: string): Promise<void> {
    return this.enqueue(async (userId) => {
      const { consent } = await this.repository.getState(userId);
      const requests = await this.repository.listRequests(userId);
      const request = requests.find(({ id }) => id === requestId);
      if (!request || !consent) return;
      await this.sendRequest({ userId, optedInAt: consent.optedInAt }, request);
    });
  }

  private async enqueue<Result>(
    task: (userId: string) => Promise<Result>,
  ): Promise<Result> {
    const userId = await this.dependencies.session.requireUserId();
    return this.queue.runTask(() => task(userId));
  }

  private async pushWithdrawal(userId: string): Promise<void> {
    const { api, clock } = this.dependencies;
    const { isWithdrawalPending, withdrawal } =
      await this.repository.getState(userId);
    if (!isWithdrawalPending || !withdrawal) return;
    const { withdrawnAt, knownGrantedAt } = withdrawal;
    await api.request('delete', '/quote-requests', {
      // `elapsedMs` is a difference of device times, so a constant clock offset does not affect it.
      query: {
        elapsedMs: Math.max(0, Math.round(clock.getTime() - withdrawnAt)),
        knownGrantedAt: knownGrantedAt ?? undefined,
      },
      userId,
    });
    await this.repository.completeWithdrawal(userId, withdrawnAt);
  }

  private fetchConsent(userId: string): Promise<QuoteConsent> {
    return this.dependencies.api.request('get', '/quote-consent', { userId });
  }

  /** Stores `consent` first, so that it is current even when `GET /quote-requests` fails. */
  private async saveWithRequests(
    userId: string,
    consent: QuoteConsent,
  ): Promise<void> {
    await this.repository.saveServerState(userId, consent, null);
    if (!isOptedIn(consent)) return;
    const { requests } = await this.dependencies.api.request(
      'get',
      '/quote-requests',
      { userId },
    );
    await this.repository.saveServerState(
      userId,
      consent,
      requests.map((request) => ({ ...request, isAcknowledged: true })),
    );
  }

  /** Stores `request` before sending it, so that its id survives a lost response or process exit. */
  private async sendRequest(
    key: ConsentKey,
    request: QuoteRequest,
  ): Promise<string> {
    const { api, changes, clock } = this.dependencies;
    const { userId, optedInAt } = key;
    this.sendingRequestId = request.id;
    try {
      await this.repository.saveRequest(key, request);
      const { consent } = await this.repository.getState(userId);
      assertConsentGranted(consent, optedInAt);
      const response = await api.request('post', '/quote-requests', {
        body: {
          ...pickForm(request),
          id: request.id,
          utcOffsetMinutes: getLocalUtcOffsetMinutes(clock.getTime()),
          preview: {
            ...pickFigures(request),
            optedInAt: optedInAt ?? '',
            insurerIds: request.submissions.map(({ insurerId }) => insurerId),
          },
        },
        userId,
      });
      await this.repository.saveRequest(key, {
        ...response,
        isAcknowledged: true,
      });
      // `response.id` differs from `request.id` when an existing request has the same content.
      if (response.id !== request.id)
        await this.repository.deleteUnacknowledgedRequest(userId);
      return response.id;
    } catch (error) {
      if (!isDeliveryFailure(error) && !request.isAcknowledged) {
        await this.repository.deleteUnacknowledgedRequest(userId);
      }
      throw error;
    } finally {
      this.sendingRequestId = null;
      changes.publish('quotes');
    }
  }
}

/**
 * Returns true when `error` means that no valid response arrived, although the server may have
 * stored the request.
 */
function isDeliveryFailure(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (['network_unreachable', 'timeout', 'unexpected_response'].includes(
      error.code,
    ) ||
      (error.status ?? 0) >= 500)
  );
}
