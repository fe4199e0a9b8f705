import {
  ENGLAND_ORIGIN,
  type Offset,
  OsmMap,
} from '../../road-import/testing/osm-map';

function listCorners([eastM, northM]: Offset, sizeM: number): Offset[] {
  return [
    [eastM, northM],
    [eastM + sizeM, northM],
    [eastM + sizeM, northM + sizeM],
    [eastM, northM + sizeM],
    [eastM, northM],
  ];
}

// prettier-ignore
function addStreets(map: OsmMap): void {
  map.addNode([50, 50], { place: 'city', name: 'River Town' });
  map.addNode([300, 300], { place: 'neighbourhood', name: 'Old Mill' });
  map.addNode([0, -3000], { place: 'neighbourhood', name: 'Southside' });
  map.addRoad('Folsom Street', [[0, 0], [500, 0]]);
  map.addRoad('Folsom Street', [[500, 0], [1000, 0]]);
  map.addRoad('24th Street', [[500, -500], [500, 0], [500, 500]]);
  map.addRoad('19th Avenue', [[-500, -500], [-500, 500]]);
  map.addRoad("O'Farrell Street", [[-900, 900], [-700, 900]]);
  map.addRoad('Nevada Street', [[-900, 1200], [-700, 1200]]);
  map.addRoad('Church Lane', [[0, 900], [200, 900]]);
  map.addRoad('Church Lane', [[9000, 900], [9200, 900]]);
  map.addRoad('Keepsake Street', [[0, -3000], [200, -3000]]);
  map.addNode([400, 20], { 'addr:housenumber': '120', 'addr:street': 'Folsom Street', 'addr:postcode': '95816-1234' });
  map.addNode([-480, 0], { 'addr:housenumber': '19', 'addr:street': 'Mirabel Avenue' });
  map.addNode([-800, 910], { 'addr:housenumber': '8', 'addr:street': "O'Farrell Street" });
  map.addNode([-800, 1210], { 'addr:housenumber': '55', 'addr:street': 'Nevada Street' });
}

// prettier-ignore
function addPois(map: OsmMap): void {
  map.addNode([10, 30], { amenity: 'cafe', name: 'Café Señor' });
  map.addNode([20, -2950], { amenity: 'cafe', name: 'Bean Counter' });
  map.addNode([20, 30], { amenity: 'school', name: "Saint Mary's School" });
  map.addNode([30, 30], { shop: 'hardware', name: 'Bolt & Nut' });
  map.addNode([40, 30], { shop: 'toys', name: 'Gashapon' });
  map.addNode([50, 30], { shop: 'supermarket', name: "Farmer Joe's" });
  map.addNode([60, 30], { shop: 'clothes', name: 'Moss & Sparrow', brand: 'Moss & Sparrow' });
  map.addNode([65, 30], { tourism: 'museum', name: 'M Shed', wikidata: 'Q2' });
  map.addNode([70, 30], { amenity: 'police', name: 'Bridge Patrol' });
  map.addNode([80, 30], { amenity: 'restaurant', cuisine: 'pizza', name: 'Vesuvio' });
  map.addNode([90, 30], { amenity: 'hospital', name: 'Quiet Eye Hospital' });
  map.addNode([110, 30], { amenity: 'parking', access: 'private' });
  map.addNode([120, 30], { shop: 'mall', name: 'Stonegate' });
  map.addNode([700, 30], { amenity: 'parking' });
  map.addNode([900, 30], { amenity: 'fuel', name: 'Northside Motors', brand: 'Comet' });
  map.addNode([950, 30], { amenity: 'charging_station' });
  map.addNode([2000, 30], { amenity: 'fuel', name: 'Petrolia' });
  map.addNode([2500, 30], { amenity: 'hospital', emergency: 'yes', name: 'Baker Royal Infirmary' });
  map.addNode([130, 30], { railway: 'tram_stop', name: 'River Town Zoo', wikidata: 'Q1' });
  map.addNode([4000, 30], { tourism: 'zoo', name: 'River Town Zoo' });
  map.addNode([4100, 30], { tourism: 'museum', name: 'Calloway Academy of Sciences', short_name: 'The Dome' });
  map.addNode([510, 400], { railway: 'station', name: '24th Street Mill', network: 'RAIL' });
  map.addNode([100, 30], { amenity: 'pharmacy', name: 'Wellco' });
  map.addNode([3000, 30], { amenity: 'pharmacy', name: 'Wellco', 'addr:housenumber': '9', 'addr:street': 'Quay Road' });
  for (let index = 0; index < 60; index++) {
    map.addNode([index, 70], { shop: 'gift', name: `Marlow Keepsake Gifts ${index}` });
  }
}

// prettier-ignore
function addAreas(map: OsmMap): void {
  const heronOutlineId = map.addWay(listCorners([600, 600], 200), {});
  map.addRelation([{ type: 'way', ref: heronOutlineId, role: 'outer' }], { type: 'multipolygon', leisure: 'park', name: 'Heron Park' });

  map.addNode([5400, 5000], { entrance: 'main' });
  const campusOutlineId = map.addWay(listCorners([5000, 5000], 400), {});
  map.addRelation([{ type: 'way', ref: campusOutlineId, role: 'outer' }], { type: 'multipolygon', amenity: 'college', name: 'Gatehouse College' });

  map.addWay(listCorners([6000, 5000], 400), { leisure: 'stadium', name: 'Frontage Stadium', 'addr:street': 'Arena Way' });
  map.addRoad('Arena Way', [[6000, 4980], [6200, 4980], [6400, 4980]]);

  map.addWay(listCorners([7000, 5000], 400), { landuse: 'cemetery', name: 'Driveway Cemetery' });
  map.addWay([[7400, 5400], [7600, 5400]], { highway: 'service' });

  map.addWay(listCorners([8000, 5000], 2000), { aeroway: 'aerodrome', name: 'Skyline Airport' });
  map.addNode([8500, 5500], { aeroway: 'terminal', name: 'Terminal A' });
}

/** Creates an `OsmMap` of a city in California with one feature for each search rule. */
export function createRiverTownMap(): OsmMap {
  const map = new OsmMap();
  addStreets(map);
  addPois(map);
  addAreas(map);
  return map;
}

// prettier-ignore
export function createMarlowMap(): OsmMap {
  const map = new OsmMap(ENGLAND_ORIGIN);
  map.addRoad('Mill Lane', [[0, 0], [500, 0]]);
  map.addNode([0, 50], { place: 'town', name: 'Marlow' });
  map.addNode([10, 10], { 'addr:housenumber': '3', 'addr:street': 'Mill Lane', 'addr:postcode': 'SN8 1AA' });
  map.addNode([400, 10], { 'addr:housenumber': '41', 'addr:street': 'Mill Lane', 'addr:postcode': 'SN8 2BB' });
  return map;
}
