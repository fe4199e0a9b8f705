import type { PlaceCategory } from '../dto/place.dto';

interface CommonCategory {
  /** Each element of `tags` is an OSM `key/value` pair. */
  tags: string[];
  group?: PlaceCategory;
  /** `labels` holds the American label, then the British one if it differs. */
  labels?: [string, string?];
  /** `synonyms` is a comma-separated list of further queries for `tags`. */
  synonyms?: string;
}

/** `findPoi` assigns `EMERGENCY_TAG` to a hospital with `emergency=yes`. */
export const EMERGENCY_TAG = 'emergency/hospital';
export const TRAM_STOP_TAG = 'railway/tram_stop';
export const HERITAGE_STOP_TAG = 'railway/heritage_stop';

/**
 * `COMMON_CATEGORIES` overrides the iD dictionary, whose labels are written for map editors
 * ("Hospital Grounds"), for the most frequently searched categories.
 */
// prettier-ignore
export const COMMON_CATEGORIES: CommonCategory[] = [
  { tags: ['amenity/fuel'], group: 'fuel', labels: ['Gas station', 'Petrol station'], synonyms: 'gas, petrol, fuel, gasoline, diesel, fuel station, filling station, service station' },
  { tags: ['amenity/charging_station'], group: 'charging', labels: ['Charging station'], synonyms: 'charging, charger, charge point, charging point, ev, ev charging, ev charger, ev charging station, car charger, car charging, electric car charger, electric car charging, electric vehicle charging' },
  { tags: ['amenity/parking'], group: 'parking', labels: ['Parking', 'Car park'], synonyms: 'parking lot, parking garage, car parking, multi storey' },
  { tags: ['amenity/cafe'], group: 'coffee', labels: ['Café'], synonyms: 'coffee, coffee shop, coffeehouse' },
  { tags: ['amenity/restaurant'], group: 'food', labels: ['Restaurant'], synonyms: 'food, lunch, dinner' },
  { tags: ['amenity/fast_food'], group: 'food', labels: ['Fast food'], synonyms: 'food, lunch, takeaway, takeout' },
  { tags: ['shop/bakery', 'amenity/ice_cream', 'amenity/food_court'], group: 'food' },
  { tags: ['amenity/bar', 'amenity/pub', 'amenity/nightclub'], group: 'bar' },
  { tags: ['shop/supermarket'], group: 'groceries', labels: ['Supermarket'], synonyms: 'groceries, grocery, grocery store, food shop' },
  { tags: ['shop/convenience', 'shop/greengrocer'], group: 'groceries' },
  { tags: ['shop/mall'], group: 'shop', labels: ['Mall', 'Shopping centre'], synonyms: 'shopping mall' },
  { tags: ['landuse/retail'], group: 'shop', labels: ['Shopping area'], synonyms: 'retail park' },
  { tags: ['shop/hardware', 'shop/doityourself'], group: 'shop', synonyms: 'hardware, hardware store, hardware shop, diy' },
  { tags: ['shop/car_repair'], group: 'shop', labels: ['Auto repair', 'Garage'], synonyms: 'mechanic, car repair, auto shop' },
  { tags: ['amenity/hospital'], group: 'hospital', labels: ['Hospital'] },
  { tags: [EMERGENCY_TAG], synonyms: 'er, a&e, emergency, emergency room, emergency department, accident and emergency, casualty' },
  { tags: ['amenity/doctors', 'amenity/clinic'], group: 'hospital', synonyms: 'doctor, gp, gp surgery' },
  { tags: ['amenity/dentist'], group: 'hospital' },
  { tags: ['amenity/veterinary'], labels: ['Vet'], synonyms: 'veterinarian' },
  { tags: ['amenity/pharmacy'], group: 'pharmacy', labels: ['Pharmacy'], synonyms: 'chemist, drugstore' },
  { tags: ['shop/chemist'], group: 'pharmacy', labels: ['Drugstore', 'Chemist'] },
  { tags: ['amenity/atm'], labels: ['ATM', 'Cash machine'], synonyms: 'cash, cashpoint' },
  { tags: ['amenity/toilets'], labels: ['Restroom', 'Toilets'], synonyms: 'toilet, bathroom, loo, public toilet, wc' },
  { tags: ['amenity/police'], labels: ['Police'], synonyms: 'police station' },
  { tags: ['amenity/school'], group: 'school', labels: ['School'] },
  { tags: ['amenity/kindergarten'], group: 'school', labels: ['Preschool', 'Nursery'], synonyms: 'daycare, kindergarten' },
  { tags: ['amenity/college', 'amenity/university', 'amenity/library'], group: 'school' },
  { tags: ['leisure/park', 'leisure/garden', 'leisure/nature_reserve', 'leisure/playground', 'natural/beach'], group: 'park' },
  { tags: ['leisure/stadium', 'leisure/sports_centre', 'leisure/fitness_centre', 'leisure/golf_course'], group: 'sport' },
  { tags: ['railway/station'], group: 'station', labels: ['Station'], synonyms: 'train station, railway station, subway station, metro station, tube station' },
  { tags: [TRAM_STOP_TAG], group: 'station', labels: ['Light rail stop', 'Tram stop'] },
  { tags: [HERITAGE_STOP_TAG], group: 'station', labels: ['Heritage railway stop'] },
  { tags: ['amenity/bus_station', 'amenity/ferry_terminal'], group: 'station' },
  { tags: ['aeroway/aerodrome', 'aeroway/terminal'], group: 'airport' },
  { tags: ['tourism/hotel', 'tourism/motel', 'tourism/guest_house', 'tourism/hostel'], group: 'hotel', synonyms: 'lodging, accommodation' },
  { tags: ['amenity/cinema'], group: 'attraction', labels: ['Movie theater', 'Cinema'], synonyms: 'movies' },
  { tags: ['tourism/attraction', 'tourism/museum', 'tourism/zoo', 'tourism/aquarium', 'tourism/gallery', 'amenity/theatre', 'amenity/arts_centre'], group: 'attraction' },
  { tags: ['amenity/place_of_worship'], group: 'worship' },
  { tags: ['place/city'], labels: ['City'] },
  { tags: ['place/town'], labels: ['Town'] },
  { tags: ['place/village'], labels: ['Village'] },
  { tags: ['place/hamlet'], labels: ['Hamlet'] },
  { tags: ['place/suburb', 'place/quarter', 'place/neighbourhood'], labels: ['District'] },
];
