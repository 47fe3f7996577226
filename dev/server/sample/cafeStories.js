import { food, help, item, swap } from "./script.js";

/** Maya has a part in all of these, so her account shows every state of a post, a response and a chat. */
// prettier-ignore
export const CAFE_STORIES = [
    [
        ["5h", "maya", "publishes", swap({
            title: "Breakfasts for new menu photos",
            description: "The spring menu starts in three weeks and my own photos make the shakshuka look like a crime scene. About twelve dishes, any quiet afternoon.",
            offerText: "Breakfast and coffee for two, every week for two months",
            wantText: "Food photography for our menu and website",
        })],
        ["3h", "ines", "responds", "I'm a fair photographer, and I'd print the menus too."],
        ["1h 10m", "jonah", "responds", "A half-day shoot, with twenty edited photos to use anywhere."],
        ["1h 8m", "jonah", "says", "Your front window gets lovely light around two. Would a Tuesday work?"],
        ["52m", "maya", "says", "Tuesdays are dead after lunch, so that's ideal. Do you need anything from us?"],
        ["14m", "jonah", "says", "Just the plainest plates you have."],
        ["13m", "jonah", "says", "And someone to eat it all afterwards. I can volunteer."],
    ],
    [
        ["6d", "priya", "publishes", swap({
            title: "Your VAT return for a room to teach in",
            description: "I run a free evening on record keeping for new sole traders, and it has outgrown my kitchen table.",
            offerText: "One quarter's bookkeeping and VAT return",
            wantText: "A meeting room for twelve, on two evenings",
        })],
        ["5d 20h", "maya", "responds", "Our back room on any two evenings, with tea and cake."],
        ["5d 19h", "priya", "says", "That would be perfect. Is there a wall I can point a projector at?"],
        ["5d 18h", "maya", "says", "A big white one. I should warn you that my receipts live in a flour tub."],
        ["5d 17h", "priya", "accepts"],
        ["5d 17h", "priya", "says", "I've had worse. One client used a welly."],
        ["1d 2h", "maya", "says", "Hope the second evening went well! You left a cable, it's behind the till."],
        ["2h 30m", "priya", "completes"],
        ["2h 29m", "priya", "says", "Full house, thank you. Your return is filed, and they owe you £212."],
    ],
    [
        ["24d", "maya", "publishes", swap({
            title: "Coffee for a repainted A-board",
            description: "The rain has had most of our pavement sign. It now offers \"offee and ake\".",
            offerText: "A month of flat whites",
            wantText: "Signwriting on both sides of an A-board",
        })],
        ["23d", "callum", "responds", "Both sides in enamel, so it lasts this time."],
        ["22d 22h", "maya", "accepts"],
        ["22d 22h", "maya", "says", "Wonderful. Take it whenever you're passing."],
        ["18d", "callum", "says", "It's back outside. Keep dogs off it until tomorrow."],
        ["18d", "callum", "shows", "sign"],
        ["18d", "callum", "completes"],
        ["17d 21h", "maya", "says", "Three people have photographed it already. Thank you!"],
        ["17d 21h", "maya", "completes"],
        ["17d 20h", "callum", "reads"],
    ],
    [
        ["2d 4h", "maya", "publishes", item({
            title: "Six beech café chairs",
            drawings: ["chairs", "chair"],
            description: "Scuffed but solid. We've changed to benches, and these are blocking the way to the bins.",
            quantity: "6 chairs",
        })],
        ["2d 1h", "freya", "responds", "Two would be lovely for our reception."],
        ["1d 23h", "ruth", "responds", "I'd take all six for author evenings."],
        ["1d 20h", "maya", "accepts"],
        ["1d 20h", "maya", "says", "They're yours. Side door, any time before four."],
        ["1d 5h", "ruth", "says", "I'll bring the trolley and a nephew."],
        ["1d 4h", "maya", "reads"],
    ],
    [
        ["4d 6h", "maya", "publishes", food({
            title: "Cheese scones from a cancelled meeting",
            description: "Ordered for thirty, cancelled at nine. Still warm as I type.",
            quantity: "30 scones",
            lasts: "8h",
        })],
    ],
    [
        ["12d", "maya", "publishes", help({
            title: "Dishwasher won't drain",
            description: "It hums, sighs and shows E24. Does anyone know these machines?",
            urgency: "urgent",
            lasts: "2d",
        })],
        ["11d 23h", "owen", "responds", "I can look in after five."],
        ["11d 22h", "maya", "says", "Found it: a teaspoon in the pump. Thanks all the same, Owen."],
        ["11d 22h", "maya", "closes"],
    ],
    [
        ["9d", "leon", "publishes", swap({
            title: "Clean windows for a simple website",
            description: "People keep asking for my website and I keep writing my number on their hand. One page and a booking form would do.",
            offerText: "Window cleaning every fortnight for six months",
            wantText: "A one-page website with online booking",
        })],
        ["8d", "maya", "responds", "No website, but would lunch every Friday tempt you?"],
        ["7d 20h", "leon", "says", "It does, but I'd better hold out for the website. Sorry, Maya!"],
        ["7d 20h", "leon", "declines"],
        ["7d 18h", "maya", "reads"],
    ],
    [
        ["10d", "winston", "publishes", item({
            title: "Glass display cabinet",
            description: "It has held penknives since 1988. The lock works and so does the light. You'll need two people and a van.",
            quantity: "1, about 180 cm wide",
        })],
        ["9d 20h", "maya", "responds", "This could be our new cake counter."],
        ["9d 2h", "maya", "says", "I've measured twice and it's ten centimetres too wide both times. Sorry, Winston."],
        ["9d 2h", "maya", "withdraws"],
    ],
    [
        ["20h", "noor", "publishes", help({
            title: "Borrow a tea urn for a fundraiser",
            description: "We're feeding eighty at the church hall and own one kettle. It would come back the next morning, descaled.",
            lasts: "6d",
        })],
        ["7h", "maya", "responds", "We have a twenty-litre one that you're welcome to."],
    ],
];
