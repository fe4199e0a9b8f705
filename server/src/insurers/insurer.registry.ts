import { Injectable } from '@nestjs/common';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { parseInsurers, type Insurer } from './parse-insurers';

/** Parses `INSURERS` in the constructor, so an invalid value aborts startup. */
@Injectable()
export class InsurerRegistry {
  private readonly insurers: Insurer[];

  constructor(@InjectConfig() config: AppConfig) {
    this.insurers = parseInsurers(config.INSURERS);
  }

  /** Includes insurers whose `regions` is empty. */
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
