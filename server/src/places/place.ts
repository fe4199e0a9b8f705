import type { LatLon } from '@scoring';
import type { PlaceKind } from './dto/place.dto';

export interface Place extends LatLon {
  id: string;
  kind: Exclude<PlaceKind, 'point'>;
  /** `name` is empty for an unnamed facility, which is displayed by the label of `category`. */
  name: string;
  /** `aliases` holds alternative names, brands, initials and road numbers. */
  aliases: string[];
  /** `category` is an OSM tag in the form `key/value`. */
  category: string | null;
  /** `area` is the district, or else the town. */
  area: string | null;
  /** `detail` describes the location, such as "Mission, San Francisco". */
  detail: string;
  /** `importance` ranges from 0 for a junction to 1 for a city. */
  importance: number;
}

export interface ImportedPlace extends Place {
  /** `context` holds the street, districts, towns and postcode, which a query can add to the name. */
  context: string[];
  /** A category query for any of `categoryTags` returns the place. */
  categoryTags: string[];
}
