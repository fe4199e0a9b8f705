import { Injectable } from '@nestjs/common';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { parseInsurers, type Insurer } from './parse-insurers';

/** The operator's insurers. An invalid `INSURERS` value stops the server at startup. */
@Injectable()
export class InsurerRegistry {
  private readonly insurers: Insurer[];

  constructor(@InjectConfig() config: AppConfig) {
    this.insurers = parseInsurers(config.INSURERS);
  }

  /** Includes retired insurers. */
  listAllInsurers(): Insurer[] {
    return this.insurers;
  }

  listActiveInsurers(): Insurer[] {
    return this.insurers.filter(({ regions }) => regions.length > 0);
  }

  listRegionInsurers(regionCode: string): Insurer[] {
    return this.insurers.filter(({ regions }) =>
      regions.some((region) => region === regionCode),
    );
  }
}
