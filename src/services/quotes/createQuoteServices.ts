import type { Database } from '@/services/database/Database';

import { QuoteRepository } from './QuoteRepository';
import { QuoteService, type QuoteServiceDependencies } from './QuoteService';

interface QuoteServices {
  quotes: QuoteService;
}

export function createQuoteServices(
  dependencies: QuoteServiceDependencies & { database: Database },
): QuoteServices {
  const { database, changes } = dependencies;
  return {
    quotes: new QuoteService(
      dependencies,
      new QuoteRepository(database, changes),
    ),
  };
}
