import type { OsmElement } from './osm-element';

export const OSM_XML_HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n';
export const OSM_XML_FOOTER = '</osm>\n';

const COORDINATE_DECIMALS = 7;

/** Serializes `element` as one line of OSM XML. */
export function formatOsmElement(element: OsmElement): string {
  const tags = Object.entries(element.tags ?? {})
    .map(
      ([key, value = '']) =>
        `<tag k="${escapeXml(key)}" v="${escapeXml(value)}"/>`,
    )
    .join('');
  switch (element.type) {
    case 'node': {
      const lat = element.lat.toFixed(COORDINATE_DECIMALS);
      const lon = element.lon.toFixed(COORDINATE_DECIMALS);
      return `<node id="${element.id}" lat="${lat}" lon="${lon}">${tags}</node>\n`;
    }
    case 'way': {
      const nodes = element.refs.map((ref) => `<nd ref="${ref}"/>`).join('');
      return `<way id="${element.id}">${nodes}${tags}</way>\n`;
    }
    case 'relation': {
      const members = element.members
        .map(
          ({ type, ref, role }) =>
            `<member type="${escapeXml(type)}" ref="${ref}" role="${escapeXml(role)}"/>`,
        )
        .join('');
      return `<relation id="${element.id}">${members}${tags}</relation>\n`;
    }
  }
}

/**
 * Replaces the control characters in `text` with spaces, because XML 1.0 forbids them even when
 * escaped.
 */
function escapeXml(text: string): string {
  return text
    .replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}
