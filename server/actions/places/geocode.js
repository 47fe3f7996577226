import { LOOKUPS_A_MINUTE } from "@goodturn/rules/places";
import { ADDRESSES_READ_AS, POSTCODES_KEYED, TOWNS_NAMED } from "../../db/queries/places.js";
import { cellsToSearch, rankAddresses, streetReadings } from "../../places/ranking/addresses.js";
import { rankPostcodes } from "../../places/ranking/postcodes.js";
import { credible, shortlist } from "../../places/ranking/shortlist.js";
import { respeltStreets, suspectTowns } from "../../places/ranking/slips.js";
import { rankTowns } from "../../places/ranking/towns.js";
import { readAddress } from "../../places/readAddress.js";
import { creditFor, presentCandidates } from "../../presenters/places.js";
import { oneSlipFrom } from "../../spelling.js";
import { spendAllowance } from "../allowances.js";

async function matchTowns(db, phrases, { isSlip }) {
    if (phrases.length === 0) return [];
    const spellings = phrases.map(({ key }) => (isSlip ? oneSlipFrom(key) : new Set([key])));
    const towns = await db.run(TOWNS_NAMED, { keys: spellings.flatMap((keys) => [...keys]) });
    return phrases.flatMap((phrase, index) =>
        towns.filter(({ key }) => spellings[index].has(key)).map((town) => ({ town, phrase, isSlip })),
    );
}

function findPostcodes(db, { codes, names, country }) {
    if (codes.length === 0) return [];
    const keys = codes.flatMap(({ key, wider }) => [key, wider.key]);
    return db.run(POSTCODES_KEYED, { keys, townKeys: names.map(({ key }) => key), country });
}

/** The towns and postcodes that the address names, best first. */
async function findAreas(db, query) {
    const [spelledRight, postcodes] = await Promise.all([
        matchTowns(db, query.names, { isSlip: false }),
        findPostcodes(db, query),
    ]);
    function rank(townMatches) {
        const towns = rankTowns(query, townMatches);
        return credible(towns, rankPostcodes(query, postcodes, towns));
    }

    const areas = rank(spelledRight);
    const misspelt = await matchTowns(db, suspectTowns(query, areas[0]), { isSlip: true });
    return misspelt.length > 0 ? rank([...spelledRight, ...misspelt]) : areas;
}

async function findAddresses(db, query, areas) {
    async function match(readings) {
        if (readings.length === 0) return [];
        const addresses = await db.run(ADDRESSES_READ_AS, {
            streetKeys: readings.map(({ street }) => street.key),
            numberKeys: readings.map(({ number }) => number?.key ?? ""),
            cells: cellsToSearch(areas),
        });
        return rankAddresses(query, readings, addresses, areas);
    }

    const asTyped = streetReadings(query);
    const found = await match(asTyped);
    return found.length > 0 ? found : match(respeltStreets(query, asTyped, areas[0]));
}

/** The places that a typed address may mean, best first. With no match there is none. */
export async function findPlaces({ db }, { address, country }) {
    const query = { ...readAddress(address), country };
    const areas = await findAreas(db, query);
    const addresses = await findAddresses(db, query, areas);
    return presentCandidates(shortlist(credible(addresses, areas)));
}

export async function geocode(context, { accountId }, lookup) {
    await spendAllowance(context, LOOKUPS_A_MINUTE, accountId);
    const items = await findPlaces(context, lookup);
    return { items, nextCursor: null, credit: creditFor(items, context.settings) };
}
