/** Each entry lists interchangeable spellings: a word and its abbreviations. */
const PLACE_TYPE_SYNONYMS = [
  // English
  'street st str',
  'road rd',
  'avenue ave av',
  'lane ln',
  'drive dr',
  'close cl',
  'court ct',
  'crescent cres',
  'terrace ter terr',
  'place pl',
  'square sq',
  'gardens gdns',
  'highway hwy',
  'parkway pkwy',
  'boulevard blvd bd',
  'way',
  'park pk',
  'beach',
  // Spanish, Catalan and Portuguese
  'calle c cl',
  'avenida av avd avda',
  'paseo p po pso',
  'plaza pl pza plza',
  'carretera ctra',
  'camino cno',
  'pasaje pje',
  'urbanizacion urb',
  'carrer c',
  'rua r',
  'praca',
  'parque',
  'playa',
  'praia',
  // German, French and Italian
  'strasse str',
  'platz pl',
  'weg',
  'allee',
  'rue r',
  'chemin ch',
  'parc',
  'plage',
  'via',
  'viale',
  'piazza',
];

const OTHER_SYNONYMS = [
  'saint sankt st',
  'sainte ste',
  'san s',
  'santa sta',
  'santo sto',
  'doctor doktor dr',
  'general gen gral',
  'professor profesor prof',
  'nuestra ntra',
  'senora sra',
  'mount mt',
  'fort ft',
  'north n',
  'south s',
  'east e',
  'west w',
  'centre center ctr',
  'station stn',
  'bahnhof bhf bf',
  'hauptbahnhof hbf',
];

/** Articles, prepositions, conjunctions and the abbreviations of "number". */
const STOP_WORDS =
  'the of and at de del la las el los y da do das dos der die am an im und le les du des di no nr num';

const GENERIC_WORDS = new Set(
  [...PLACE_TYPE_SYNONYMS, STOP_WORDS].flatMap(words => words.split(' ')),
);

const SYNONYM_GROUPS = [...PLACE_TYPE_SYNONYMS, ...OTHER_SYNONYMS].map(words =>
  words.split(' '),
);

/** Whether people often omit, add or confuse `word` in a name, as with "the" or "street". */
export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word);
}

export function listSynonyms(word: string): string[] {
  const synonyms = SYNONYM_GROUPS.filter(group => group.includes(word)).flat();
  // German abbreviates inside a compound too: "Hauptstr." for "Hauptstraße".
  return [...synonyms, word.replace(/str$/, 'strasse')].filter(
    synonym => synonym !== word,
  );
}
