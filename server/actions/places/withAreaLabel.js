import { TOWNS_AROUND } from "../../db/queries/places.js";
import { areaLabelAmong } from "../../places/reach.js";

/** Adds the locality's name to a public place. Given a home's true point, the name could help to find it. */
export async function withAreaLabel({ db }, place, transaction) {
    return { ...place, areaLabel: areaLabelAmong(await db.run(TOWNS_AROUND, place, transaction), place) };
}
