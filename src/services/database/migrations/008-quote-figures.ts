/**
 * Adds the fields of consent text revision 2 to the stored JSON. The trip cursor is reset, because
 * the previous schema discarded the `verificationStatus` of the trips that it pulled.
 */
export const QUOTE_FIGURE_SCHEMA = `
  ALTER TABLE trips ADD COLUMN verification_status TEXT NOT NULL DEFAULT 'pending';
  UPDATE user_values SET value_json = '"0"' WHERE key = 'tripsSyncCursor';

  ALTER TABLE quote_states ADD COLUMN withdrawal_json TEXT;
  ALTER TABLE quote_states ADD COLUMN was_erased_remotely INTEGER NOT NULL DEFAULT 0;
  UPDATE quote_states SET withdrawal_json = json_object(
    'withdrawnAt', strftime('%s', 'now') * 1000, 'knownGrantedAt', NULL
  ) WHERE is_withdrawal_pending;

  UPDATE quote_states SET consent_json = json_set(
    consent_json,
    '$.status', iif(consent_json ->> 'status' = 'none', 'none', 'outdated'),
    '$.textRevision', 1,
    '$.optedInAt', consent_json ->> 'grantedAt',
    '$.eligibility.totalDistanceKm', 0,
    '$.eligibility.removedTripCount', 0,
    '$.eligibility.pendingTripCount', 0
  ) WHERE json_type(consent_json) = 'object';

  UPDATE quote_requests SET request_json = json_set(
    request_json,
    '$.totalDistanceKm', NULL,
    '$.removedTripCount', NULL,
    '$.quotes', json((
      SELECT json_group_array(json_set(
        value, '$.coverLevel', NULL, '$.excess', NULL, '$.annualPremium', NULL,
        '$.reference', NULL, '$.phoneNumber', NULL
      )) FROM json_each(request_json, '$.quotes')
    ))
  );
`;
