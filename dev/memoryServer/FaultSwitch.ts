import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createResponseError } from './responses';
import { RouteError } from './routeTypes';

export const FAULTS = [
  'none',
  'delay',
  'unauthorized',
  'validation',
  'unavailable',
  'lostResponse',
  'offline',
] as const;

export type Fault = (typeof FAULTS)[number];

/** Returns the `Fault` for `request`. A returned promise delays the request until it settles. */
export type FaultRule = (
  request: InternalAxiosRequestConfig,
) => Fault | Promise<Fault>;

const FAULT_RESPONSES = {
  unauthorized: new RouteError(401, 'unauthorized'),
  validation: new RouteError(
    422,
    'validation_failed',
    'The server refused this request.',
  ),
  unavailable: new RouteError(503, 'service_unavailable'),
};

function waitInRealTime(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Wraps an axios adapter and injects the `Fault` that `rule` returns for each request. */
export class FaultSwitch {
  private rule: FaultRule = () => 'none';

  /** `waitForTimeout` implements the `delay` fault; tests pass a function that resolves immediately. */
  constructor(private readonly waitForTimeout = waitInRealTime) {}

  setFault(fault: Fault): void {
    this.rule = () => fault;
  }

  setRule(rule: FaultRule): void {
    this.rule = rule;
  }

  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      const fault = await this.rule(config);
      switch (fault) {
        case 'none':
          return adapter(config);
        case 'delay':
          await this.waitForTimeout(config.timeout ?? 0);
          throw new AxiosError(
            'timeout exceeded',
            AxiosError.ECONNABORTED,
            config,
          );
        case 'lostResponse':
          await Promise.allSettled([adapter(config)]);
          throw createNetworkError(config);
        case 'offline':
          throw createNetworkError(config);
        default:
          throw createResponseError(config, FAULT_RESPONSES[fault]);
      }
    };
  }
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}
