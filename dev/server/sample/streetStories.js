import { food, help, item, swap } from "./script.js";

/** Exchanges among the rest of the street. */
// prettier-ignore
export const STREET_STORIES = [
    [
        ["1d 3h", "ruth", "publishes", help({
            title: "Three pairs of hands to move bookcases",
            description: "The new floor goes down next week, so all of Fiction has to go upstairs. About an hour, after closing. There will be pizza.",
            lasts: "5d",
        })],
        ["1d 1h", "stan", "responds", "I'll bring the sack truck."],
        ["1d", "ruth", "accepts"],
        ["1d", "ruth", "reopens"],
        ["23h", "ruth", "says", "You're a hero. Six o'clock?"],
        ["22h", "stan", "says", "Six it is. No pineapple."],
        ["9h", "hamish", "responds", "I built them, so I'd better."],
        ["8h", "ruth", "accepts"],
        ["8h", "ruth", "reopens"],
    ],
    [
        ["41d", "kemal", "publishes", swap({
            title: "Haircuts for embroidered aprons",
            description: "There are four of us now and we'd like to look as if we work in the same shop.",
            offerText: "Six haircuts, for you or the family",
            wantText: "Four aprons embroidered with our logo",
        })],
        ["40d", "mei", "responds", "Four canvas aprons with scissor pockets. My sons need the haircuts."],
        ["39d 20h", "kemal", "accepts"],
        ["33d", "mei", "says", "Ready when you are. I did the logo in gold."],
        ["32d", "kemal", "says", "We look like a proper firm. Send the boys over."],
        ["32d", "kemal", "completes"],
        ["31d", "mei", "completes"],
        ["31d", "mei", "reads"],
    ],
    [
        ["15d", "arthur", "publishes", food({
            title: "Very ripe tomatoes",
            description: "Too soft for the display and just right for a sauce.",
            quantity: "2 crates",
            lasts: "2d",
        })],
        ["14d 23h", "noor", "responds", "I can be there in ten minutes."],
        ["14d 23h", "arthur", "accepts"],
        ["14d 21h", "noor", "says", "Fourteen jars. One has your name on it."],
        ["14d 21h", "noor", "completes"],
        ["14d 20h", "arthur", "completes"],
        ["14d 20h", "arthur", "reads"],
    ],
    [
        ["8d", "gwen", "publishes", swap({
            title: "Dog grooming for a till that works",
            description: "The card reader drops off the Wi-Fi whenever the big dryer is on.",
            offerText: "Three full grooms, any size of dog",
            wantText: "Wi-Fi and card reader repair",
        })],
        ["7d", "idris", "responds", "I'll run a cable and move the router. Be warned, Biscuit is a Newfoundland."],
        ["6d 22h", "gwen", "accepts"],
        ["6d 22h", "gwen", "says", "I did say any size. Monday?"],
    ],
    [
        ["13d", "ines", "publishes", item({
            title: "A3 laminator",
            description: "Works well, and takes up the one shelf I need.",
            quantity: "1",
        })],
        ["12d 12h", "beatriz", "responds", "I get through flashcards at a terrible rate."],
        ["12d", "ines", "says", "I tested it for you and it began to smoke. I'm taking the post down, sorry!"],
        ["12d", "ines", "deletes"],
    ],
];
