import type { Clock } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { SessionService } from '@/services/session/SessionService';
import { TaskQueue } from '@/utils/TaskQueue';
import { getLocalUtcOffsetMinutes } from '@rules/calendarDates';

import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';

import {
  assertCanRequestQuotes,
  assertConsentGranted,
  hasEnoughTrips,
} from './eligibility';
import type { QuoteRepository } from './QuoteRepository';
import {
  isOptedIn,
  isSameApplication,
  pickApplication,
  type QuoteApplication,
  type QuoteDraft,
  type QuoteOverview,
  type QuoteRequest,
} from './QuoteRequest';

const DELIVERY_FAILURE_CODES: ApiErrorCode[] = [
  'network_unreachable',
  'timeout',
  'unexpected_response',
];

export interface QuoteServiceDependencies {
  api: ApiClient;
  changes: ChangeFeed;
  clock: Clock;
  createId: () => string;
  session: SessionService;
}

/** Consent and quote requests. Reads work offline; methods that need the server reject with `ApiError`. */
export class QuoteService {
  /** Server calls run in order, so an older response never overwrites a newer one. */
  private readonly queue = new TaskQueue();
  private submission: Promise<void> | null = null;
  private sendingRequestId: string | null = null;

  constructor(
    private readonly dependencies: QuoteServiceDependencies,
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

  async saveDraft(draft: QuoteDraft): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    await this.repository.saveDraft(userId, draft);
  }

  refreshOverview(): Promise<void> {
    return this.enqueue((userId) => this.pullServerState(userId));
  }

  /** Sends a pending withdrawal, and applies one that was made on another phone. */
  async syncConsent(): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    const state = await this.repository.getState(userId);
    if (state.isWithdrawalPending || isOptedIn(state.consent)) {
      await this.refreshOverview();
    }
  }

  grantConsent(consentVersion: string): Promise<void> {
    return this.enqueue(async (userId) => {
      await this.pushWithdrawal(userId);
      const consent = await this.dependencies.api.request(
        'put',
        '/quote-consent',
        {
          body: { consentVersion, textRevision: CONSENT_TEXT_REVISION },
          userId,
        },
      );
      await this.repository.saveServerState(
        userId,
        consent,
        await this.fetchRequests(userId),
      );
    });
  }

  /** Takes effect on the phone at once. The next `syncConsent` tells the server. */
  async withdrawConsent(): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    await this.repository.beginWithdrawal(userId);
  }

  /** Resolves once the request is stored, as `error` if it got no answer. Rejects on a refusal. */
  submitRequest(application: QuoteApplication): Promise<void> {
    return this.runSubmission(async (userId) => {
      const { consent } = await this.repository.getState(userId);
      // Trips may have been verified since the eligibility was stored.
      if (consent?.status === 'granted' && !hasEnoughTrips(consent)) {
        await this.pullServerState(userId);
      }
      const request = await this.createRequest(userId, application);
      await this.sendRequest(userId, request).catch((error: unknown) => {
        if (!isDeliveryFailure(error)) throw error;
      });
    });
  }

  /** The server asks only the insurers that have not answered. */
  retryRequest(requestId: string): Promise<void> {
    return this.runSubmission(async (userId) => {
      const requests = await this.repository.listRequests(userId);
      const request = requests.find(({ id }) => id === requestId);
      if (request) await this.sendRequest(userId, request);
    });
  }

  private async enqueue(
    task: (userId: string) => Promise<void>,
  ): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    await this.queue.runTask(() => task(userId));
  }

  /** A second tap joins the submission in progress. */
  private runSubmission(
    task: (userId: string) => Promise<void>,
  ): Promise<void> {
    this.submission ??= this.enqueue(task).finally(() => {
      this.submission = null;
      this.sendingRequestId = null;
      this.dependencies.changes.publish('quotes');
    });
    return this.submission;
  }

  private async pushWithdrawal(userId: string): Promise<void> {
    if (!(await this.repository.getState(userId)).isWithdrawalPending) return;
    await this.dependencies.api.request('delete', '/quote-requests', {
      userId,
    });
    await this.repository.completeWithdrawal(userId);
  }

  private async pullServerState(userId: string): Promise<void> {
    await this.pushWithdrawal(userId);
    const consent = await this.dependencies.api.request(
      'get',
      '/quote-consent',
      { userId },
    );
    const requests = isOptedIn(consent) ? await this.fetchRequests(userId) : [];
    await this.repository.saveServerState(userId, consent, requests);
  }

  private async fetchRequests(userId: string): Promise<QuoteRequest[]> {
    const { requests } = await this.dependencies.api.request(
      'get',
      '/quote-requests',
      { userId },
    );
    return requests.map((request) => ({ ...request, isAcknowledged: true }));
  }

  /** Stored as `error` before it is sent, which is its true state if no response ever comes. */
  private async createRequest(
    userId: string,
    application: QuoteApplication,
  ): Promise<QuoteRequest> {
    const { consent } = await this.repository.getState(userId);
    assertCanRequestQuotes(consent, application.postcode);

    const [latest] = await this.repository.listRequests(userId);
    const isRepeat =
      latest?.isAcknowledged === false &&
      isSameApplication(latest, application);
    return {
      ...pickApplication(application),
      id: isRepeat ? latest.id : this.dependencies.createId(),
      avgScore: consent.eligibility.avgScore,
      tripCount: consent.eligibility.tripCount,
      totalDistanceKm: consent.eligibility.totalDistanceKm,
      removedTripCount: consent.eligibility.removedTripCount,
      status: 'error',
      createdAt: new Date(this.dependencies.clock.getTime()).toISOString(),
      quotes: [],
      submissions: [],
      isAcknowledged: false,
    };
  }

  private async sendRequest(
    userId: string,
    request: QuoteRequest,
  ): Promise<void> {
    const { api, clock } = this.dependencies;
    this.sendingRequestId = request.id;
    await this.repository.saveRequest(userId, request);
    assertConsentGranted((await this.repository.getState(userId)).consent);
    try {
      const response = await api.request('post', '/quote-requests', {
        body: {
          ...pickApplication(request),
          id: request.id,
          utcOffsetMinutes: getLocalUtcOffsetMinutes(clock.getTime()),
        },
        userId,
      });
      await this.repository.saveRequest(userId, {
        ...response,
        isAcknowledged: true,
      });
    } catch (error) {
      if (!isDeliveryFailure(error) && !request.isAcknowledged) {
        await this.repository.discardUnacknowledgedRequest(userId);
      }
      throw error;
    }
  }
}

/** The server may or may not hold the request, and resending it can succeed. */
function isDeliveryFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    DELIVERY_FAILURE_CODES.includes(error.code) || (error.status ?? 0) >= 500
  );
}
