import * as z from "zod";
import { choice } from "./fields.js";

/** The 14 that food businesses in the UK and the EU have to declare. */
export const ALLERGEN_LABELS = {
    celery: "Celery",
    gluten: "Gluten",
    crustaceans: "Crustaceans",
    eggs: "Eggs",
    fish: "Fish",
    lupin: "Lupin",
    milk: "Milk",
    molluscs: "Molluscs",
    mustard: "Mustard",
    peanuts: "Peanuts",
    sesame: "Sesame",
    soya: "Soya",
    sulphites: "Sulphites",
    nuts: "Tree nuts",
};

const ALLERGENS = Object.keys(ALLERGEN_LABELS);

export const allergenList = z
    .array(choice(ALLERGENS, "Choose from the 14 allergens."), "Send the allergens as a list.")
    .max(ALLERGENS.length, "Name each allergen once.")
    .transform((chosen) => ALLERGENS.filter((allergen) => chosen.includes(allergen)));

/** An empty list is the giver's word that there are none. Null promises nothing. */
export function describeAllergens(allergens) {
    if (!allergens) return "Not stated";
    return allergens.map((allergen) => ALLERGEN_LABELS[allergen]).join(", ") || "None of the 14";
}
