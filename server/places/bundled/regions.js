import { subdivisionsOf } from "../countries.js";
import { nameKey } from "../words.js";
import { readList } from "./packages.js";

// People write "Cork" for "County Cork", and "Milano" for "Città metropolitana di Milano".
const TITLE =
    /^((county|state|city|(royal )?borough|provinc\w+|d[ée]partement|citt. metropolitana|landkreis|kreis|canton) (of |d[eiu] |des |d')?)| (county|parish|province|region|district|state|prefecture)$/i;

function describe({ code, name }) {
    const [country, region, county] = code.split(".");
    const names = [name, name.replace(TITLE, "")].map(nameKey);
    const iso = subdivisionsOf(country).find(({ key }) => names.includes(key));
    const codes = [county ? "" : region, iso?.code ?? ""];
    return [
        code,
        { name, keys: [...names, ...codes.filter((text) => /^[A-Z]{2,}$/.test(text)).map(nameKey)] },
    ];
}

/** Returns a function from GeoNames' codes for a town's country, region and county to their names and keys. */
export async function readRegions() {
    const areas = new Map([...(await readList("admin1")), ...(await readList("admin2"))].map(describe));
    const areaOf = (...codes) => areas.get(codes.join(".")) ?? { name: "", keys: [] };

    return (country, regionCode, countyCode) => {
        const [region, county] = [areaOf(country, regionCode), areaOf(country, regionCode, countyCode)];
        const postcodePrefixes = country === "FR" && countyCode ? [countyCode] : [];
        const regionKeys = [...new Set([...region.keys, ...county.keys, ...postcodePrefixes])];
        return { country, region: region.name, county: county.name, regionKeys };
    };
}
