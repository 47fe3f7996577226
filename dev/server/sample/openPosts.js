import { food, help, item, swap } from "./script.js";

// prettier-ignore
const POSTS = [
    ["25m", "tomasz", food({
        title: "Sourdough and rye, baked this morning",
        drawings: ["loaves", "loaf"],
        description: "A restaurant halved its order after the loaves were in the oven. They freeze well. Bring a bag.",
        quantity: "14 loaves",
        lasts: "2d",
    })],
    ["48m", "amara", help({
        title: "Fridge space for wedding flowers",
        drawings: ["roses"],
        description: "Our cold room has packed up with two hundred roses in it. I need about two shelves, away from fruit, until the engineer comes.",
        urgency: "urgent",
        lasts: "2d",
    })],
    ["2h", "dev", swap({
        title: "A website for help with my accounts",
        description: "I can build you a fast site that you can edit yourself. I cannot face my tax return.",
        offerText: "A small website with online booking",
        wantText: "Bookkeeping and a tax return",
    })],
    ["4h", "arthur", food({
        title: "Wonky carrots and parsnips",
        drawings: ["roots"],
        description: "Nothing wrong with them that a soup wouldn't hide. Crates back when you can, please.",
        quantity: "3 crates",
        lasts: "5d",
    })],
    ["11h", "jonah", swap({
        title: "Photos for feeding my workshop",
        description: "I'm teaching eight beginners on a Saturday next month, and promised them lunch before thinking it through.",
        offerText: "Product or food photography, half a day",
        wantText: "Breakfast or lunch, and coffee, for nine people",
    })],
    ["1d 6h", "ines", item({
        title: "Card offcuts in every colour",
        drawings: ["cards"],
        description: "Heavy stock, mostly postcard size or bigger. Good for price tags, loyalty cards or a craft table.",
        quantity: "4 boxes",
    })],
    ["1d 21h", "priya", swap({
        title: "Books balanced for a new website",
        description: "Mine was made in 2014 and has a visitor counter. I'd like clients to be able to book a call.",
        offerText: "Bookkeeping for a year, and your tax return",
        wantText: "A new website with a booking page",
    })],
    ["2d 8h", "freya", swap({
        title: "Yoga classes for studio shelves",
        description: "Forty blocks and twenty bolsters live in a heap. I have an alcove two metres wide and no skills.",
        offerText: "Ten yoga classes",
        wantText: "A carpenter to build shelves",
    })],
    ["3d 2h", "hamish", swap({
        title: "Carpentry for flyers and cards",
        description: "I've moved workshop, and everything I hand out has the old address on it.",
        offerText: "A day of carpentry: shelves, a counter or repairs",
        wantText: "Printing of flyers and business cards",
    })],
    ["3d 9h", "ines", swap({
        title: "Printing for a back that bends",
        description: "Twelve years over a guillotine have caught up with me. A complete beginner, free most evenings.",
        offerText: "Printing: 500 flyers, posters or business cards",
        wantText: "Yoga or Pilates classes",
    })],
    ["4d", "carys", help({
        title: "Has anyone been through a rent review?",
        description: "Our landlord wants thirty per cent more. I'd love half an hour with someone who has pushed back.",
        lasts: "18d",
    })],
    ["5d 5h", "idris", item({
        title: "Boxes and bubble wrap",
        drawings: ["cartons"],
        description: "Clean, flattened and more every week. Take some or take the lot.",
        quantity: "About 40 boxes",
    })],
    ["6d 7h", "sofia", swap({
        title: "Massage for a painted door sign",
        description: "Patients keep going into the vet's next door. The vet is being very nice about it.",
        offerText: "Four sports massage or physio sessions",
        wantText: "A hand-painted sign for the door",
    })],
    ["8d 3h", "beatriz", help({
        title: "Somewhere to leave parcels on Mondays",
        description: "We're shut on the one day that the textbooks come. Two small boxes a month at most.",
        urgency: "low",
        lasts: "28d",
    })],
    ["16d", "hattie", swap({
        title: "Your lease read, for office flowers",
        description: "I'll tell you what your lease really says, and what to ask for at renewal. Our waiting room has one plastic fern.",
        offerText: "Legal review of a lease or contract",
        wantText: "Fresh flowers for reception, for two months",
    })],
];

/** Posts that nobody has answered yet, each as a story of one line. */
export const OPEN_POSTS = POSTS.map(([ago, who, post]) => [[ago, who, "publishes", post]]);
