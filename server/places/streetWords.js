// Streets are named after towns, so "London Road" and "rue de Madrid" must be known for streets.

const setOf = (words) => new Set(words.split(/\s+/));

const ENDS_A_STREET = setOf(`street st road rd lane ln drive dr way close court ct crescent cres terrace tce
    highway hwy parkway pkwy trail trl turnpike tpke circle cir square sq row mews parade pde walk alley
    strasse str weg gasse platz ufer straat utca`);

const STARTS_A_STREET = setOf(`rue chemin impasse quai cours route via viale corso piazza calle carrer
    avenida avda paseo rua travessa praca ulica ul aleja strada jalan`);

const DOES_EITHER = setOf("avenue ave av boulevard blvd bd place pl plaza allee");

const STREET_IN_ONE_WORD =
    /...(strasse|str|gasse|platz|allee|weg|straat|laan|gracht|plein|gatan|vagen|gade|vej|veien|katu)$/;

const PARTICLES = setOf("d l de du des la le les del della dei di da do dos das el los las");

const isPlainNumber = (word) => /^\d+[a-z]?$|^(bis|ter)$/.test(word);

/** The positions from the street's type word to the nearest word of its name, or null for no street. */
function coreAt(words, at) {
    const word = words[at];
    if (STREET_IN_ONE_WORD.test(word)) return [at, at];

    const isFirst = words.slice(0, at).every(isPlainNumber);
    const leads = DOES_EITHER.has(word) && ((isFirst && at < 2) || PARTICLES.has(words[at + 1]));
    if (leads || STARTS_A_STREET.has(word)) {
        const name = words.findIndex((other, index) => index > at && !PARTICLES.has(other));
        if (name >= 0 && !/^\d{4,}$/.test(words[name])) return [at, name];
        return isFirst ? null : [at - 1, at];
    }
    const isAfterName = !isFirst || at >= 2;
    return isAfterName && (ENDS_A_STREET.has(word) || DOES_EITHER.has(word)) ? [at - 1, at] : null;
}

/** The `[first, last]` positions that surely name a street, among the words between two commas. */
export const streetCoresIn = (words) => words.map((_, at) => coreAt(words, at)).filter(Boolean);
