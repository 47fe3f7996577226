import { distanceKm } from "@goodturn/rules/distance";

// Stands in where the data gives no population, which is mostly for villages and neighbourhoods.
const USUAL_POPULATION = 1000;

const NEAR_KM = 30;

export const sizeOf = (town) => town.population || USUAL_POPULATION;

/** How far a town's addresses lie from its centre: 4 km for a village, 12 for 100,000 people, 40 at most. */
export const reachKm = (town) => Math.min(40, 3 + Math.sqrt(sizeOf(town)) / 35);

/** Names a point after one of the towns around it. A larger one counts as a little nearer than it is. */
export function areaLabelAmong(towns, point) {
    const remoteness = (town) => distanceKm(point, town) / sizeOf(town) ** 0.15;
    const [town] = towns.toSorted((one, other) => remoteness(one) - remoteness(other));
    if (!town) return "";

    const km = distanceKm(point, town);
    if (km <= reachKm(town)) return town.name;
    return km <= reachKm(town) + NEAR_KM
        ? `Near ${town.name}`
        : `${Math.round(km / 10) * 10} km from ${town.name}`;
}
