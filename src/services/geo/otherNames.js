/**
 * The town list has one name for each town: sometimes the English one, sometimes the local one.
 * These are the big European towns that are often typed by another, both folded.
 */
export const LISTED_NAMES = new Map(
  Object.entries({
    antwerp: 'antwerpen',
    anvers: 'antwerpen',
    athina: 'athens',
    beograd: 'belgrade',
    brussel: 'brussels',
    bruges: 'brugge',
    bruxelles: 'brussels',
    bucuresti: 'bucharest',
    cologne: 'koln',
    'den haag': 'the hague',
    firenze: 'florence',
    geneva: 'geneve',
    genova: 'genoa',
    ghent: 'gent',
    gothenburg: 'goteborg',
    hanover: 'hannover',
    kobenhavn: 'copenhagen',
    lisboa: 'lisbon',
    londres: 'london',
    milano: 'milan',
    munchen: 'munich',
    napoli: 'naples',
    nuremberg: 'nurnberg',
    praha: 'prague',
    roma: 'rome',
    seville: 'sevilla',
    torino: 'turin',
    venezia: 'venice',
    warszawa: 'warsaw',
    wien: 'vienna',
  }),
);
