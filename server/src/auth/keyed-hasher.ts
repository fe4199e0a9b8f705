import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type AppConfig, InjectConfig } from '../config/app-config';

/** Hashes low-entropy values with `JWT_SECRET` as the HMAC key, so that a database dump cannot be brute-forced. */
@Injectable()
export class KeyedHasher {
  constructor(@InjectConfig() private readonly config: AppConfig) {}

  hashValues(...values: string[]): Buffer {
    return createHmac('sha256', this.config.JWT_SECRET)
      .update(values.join(':'))
      .digest();
  }
}
