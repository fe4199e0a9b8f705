import { states } from 'states-us';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import stateTopology from 'us-atlas/states-10m.json';

import { parsePostcode } from '@rules/postcodes';
import { type Bounds, expandBounds, getBounds } from '@scoring';
import { splitWords } from '../search-words';

/** us-atlas omits bridges and piers, which `STATE_MARGIN_M` includes. */
const STATE_MARGIN_M = 15_000;
const UNITED_STATES_BOUNDS = { west: -180, south: 18, east: -66, north: 72 };
const GREAT_BRITAIN_BOUNDS = { west: -9, south: 49, east: 2, north: 61 };
const MAX_SUFFIX_WORD_COUNT = 4;

const BOUNDS_BY_COUNTRY = new Map<string, Bounds>([
  ...['us', 'usa', 'u s a', 'united states', 'united states of america'].map(
    (name) => [name, UNITED_STATES_BOUNDS] as const,
  ),
  ...[
    'uk',
    'u k',
    'gb',
    'united kingdom',
    'great britain',
    'england',
    'scotland',
    'wales',
  ].map((name) => [name, GREAT_BRITAIN_BOUNDS] as const),
]);

function indexStateBounds(): Map<string, Bounds> {
  const topology = stateTopology as unknown as Topology<{
    states: GeometryCollection<{ name: string }>;
  }>;
  const boundsByState = new Map<string, Bounds>();
  for (const { properties, geometry } of feature(
    topology,
    topology.objects.states,
  ).features) {
    const state = states.find(
      ({ name }) => name.toLowerCase() === properties.name.toLowerCase(),
    );
    if (!state || !('coordinates' in geometry)) continue;
    const positions = geometry.coordinates.flat(
      geometry.type === 'Polygon' ? 1 : 2,
    ) as number[][];
    const bounds = expandBounds(
      getBounds(positions.map(([lon, lat]) => ({ lat, lon }))),
      STATE_MARGIN_M,
    );
    boundsByState
      .set(state.name.toLowerCase(), bounds)
      .set(state.abbreviation.toLowerCase(), bounds);
  }
  return boundsByState;
}

const BOUNDS_BY_STATE = indexStateBounds();

/**
 * `QueryForm` is a query without its trailing country, postcode or state, and the constraints that
 * they impose.
 */
export interface QueryForm {
  text: string;
  bounds?: Bounds;
  postcode?: string;
}

type SuffixParser = (suffix: string) => Omit<QueryForm, 'text'> | undefined;

const SUFFIX_PARSERS: SuffixParser[] = [
  (suffix) =>
    BOUNDS_BY_COUNTRY.has(suffix)
      ? { bounds: BOUNDS_BY_COUNTRY.get(suffix) }
      : undefined,
  (suffix) => {
    const postcode = parsePostcode(suffix);
    return postcode ? { postcode: postcode.text } : undefined;
  },
  (suffix) =>
    BOUNDS_BY_STATE.has(suffix)
      ? { bounds: BOUNDS_BY_STATE.get(suffix) }
      : undefined,
];

/**
 * Returns `text`, then `text` without its country, postcode and state in turn. The unmodified form
 * comes first, because a suffix can be part of the name, as in "555 California" or "Elm Ct".
 */
export function listQueryForms(text: string): QueryForm[] {
  const forms: QueryForm[] = [{ text }];
  for (const parseSuffix of SUFFIX_PARSERS) {
    const form = removeSuffix(forms[forms.length - 1], parseSuffix);
    if (form) forms.push(form);
  }
  return forms;
}

/** Removes the longest suffix that `parseSuffix` accepts and that leaves at least one word. */
function removeSuffix(
  form: QueryForm,
  parseSuffix: SuffixParser,
): QueryForm | null {
  const wordStarts = [...form.text.matchAll(/[\p{L}\p{N}'’]+/gu)].map(
    ({ index }) => index,
  );
  for (const start of wordStarts.slice(1).slice(-MAX_SUFFIX_WORD_COUNT)) {
    const constraints = parseSuffix(
      splitWords(form.text.slice(start)).join(' '),
    );
    if (constraints)
      return { ...form, ...constraints, text: form.text.slice(0, start) };
  }
  return null;
}
