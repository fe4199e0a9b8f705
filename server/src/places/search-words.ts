const ROAD_TYPE_ABBREVIATIONS = {
  alley: 'aly',
  av: 'ave',
  avenue: 'ave',
  boulevard: 'blvd',
  circle: 'cir',
  close: 'cl',
  court: 'ct',
  crescent: 'cres',
  drive: 'dr',
  expressway: 'expy',
  freeway: 'fwy',
  highway: 'hwy',
  lane: 'ln',
  parkway: 'pkwy',
  place: 'pl',
  road: 'rd',
  street: 'st',
  terrace: 'ter',
};

/** The abbreviation that stands for each word in the index and in queries. */
const ABBREVIATIONS = new Map(
  Object.entries({
    ...ROAD_TYPE_ABBREVIATIONS,
    center: 'ctr',
    centre: 'ctr',
    fort: 'ft',
    gardens: 'gdns',
    mount: 'mt',
    saint: 'st',
    square: 'sq',
    north: 'n',
    east: 'e',
    south: 's',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th',
  }),
);

const ROAD_TYPES = new Set(Object.values(ROAD_TYPE_ABBREVIATIONS));
const STOP_WORDS = new Set(['and', 'at', 'the', 'of']);

/** Lower case, without accents or punctuation: "St. Mary's Café" gives st, marys, cafe. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

export function isRoadType(word: string): boolean {
  return ROAD_TYPES.has(abbreviateWord(word));
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Every string that differs by one missing, extra, wrong or swapped letter. */
export function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return [...edits];
}
