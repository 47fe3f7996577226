import { EARTH_RADIUS_KM, toDegrees } from "@goodturn/rules/distance";

/** The middle of the high street, in Bishopston, Bristol. The place is real and every business is invented. */
export const HIGH_STREET = { lat: 51.4779, lng: -2.5903 };

// The street runs a little east of north, and `metres` is the way up it, or down it if negative.
function along(metres) {
    const degrees = toDegrees(metres / 1000 / EARTH_RADIUS_KM);
    return { lat: HIGH_STREET.lat + degrees, lng: HIGH_STREET.lng + degrees * 0.55, atHome: false };
}

const home = (lat, lng) => ({ lat, lng, atHome: true });

// prettier-ignore
const ROWS = [
    ["Maya", "Second Pour Café", "food", along(0), "Coffee, brunch and a back room that seats twenty. We cater small meetings too."],
    ["Tomasz", "Crust & Crumb Bakery", "food", along(140), "Sourdough, rye and celebration cakes, baked here from four every morning."],
    ["Priya", "Tidy Ledger Bookkeeping", "professional", home(51.4812, -2.6031), "Bookkeeping, VAT returns and payroll for shops and sole traders. Shoeboxes welcome."],
    ["Owen", "Pritchard Electrical", "trades", home(51.4931, -2.5762), "Shop lighting, rewiring and appliance testing."],
    ["Amara", "Stem & Twine", "retail", along(-120), "Seasonal flowers, window displays and weekly arrangements for counters."],
    ["Jonah", "Northlight Photography", "creative", home(51.4702, -2.5771), "Product photography, menus and headshots that look like you."],
    ["Ruth", "Dog-Eared Books", "retail", along(260), "New and second-hand books, author evenings and proofreading."],
    ["Kemal", "Kemal's Barber Shop", "beauty", along(-310), "Haircuts, beard trims and hot towel shaves. No appointment needed."],
    ["Freya", "Slow Tide Yoga", "health", along(420), "Yoga classes, desk-back workshops and a bright studio to hire."],
    ["Dev", "Small Pixel Web", "technology", home(51.4738, -2.6088), "Websites, online booking and e-mail that reaches people."],
    ["Carys", "Freewheel Cycles", "transport", along(610), "Bike repairs and servicing, and local deliveries by cargo bike."],
    ["Winston", "Bailey's Hardware", "retail", along(-460), "Keys cut, knives sharpened, and one screw if one is all you need."],
    ["Ines", "Inkwell Print Room", "creative", along(-640), "Flyers, menus, posters and business cards, printed the same day."],
    ["Hamish", "Hamish Builds", "trades", along(980), "Carpentry and shopfitting: shelves, counters and doors that close."],
    ["Noor", "Saffron Table", "events", along(-820), "Syrian supper clubs and catering for ten to a hundred."],
    ["Gwen", "Muddy Paws Grooming", "pets", along(760), "Dog grooming, nail trims and weekday walks."],
    ["Leon", "Clear View Windows", "cleaning", home(51.4868, -2.5669), "Window cleaning for shopfronts, plus signs, awnings and gutters."],
    ["Sofia", "Marchetti Physio", "health", along(1250), "Physiotherapy and sports massage for people who stand all day."],
    ["Arthur", "Finch & Daughter Grocers", "food", along(70), "Fruit and veg from growers within thirty miles. Boxes on Fridays."],
    ["Mei", "Thimble Alterations", "trades", along(-210), "Hems, zips, aprons and curtains. Logos embroidered."],
    ["Callum", "Signs by Callum", "creative", home(51.4655, -2.5952), "Hand-painted shop signs, chalkboards and gold leaf."],
    ["Beatriz", "Hola Language Room", "education", along(1480), "Spanish and Portuguese lessons, and translation."],
    ["Idris", "Second Life Tech", "technology", along(340), "Phone, laptop and till repairs. Wi-Fi that reaches the back room."],
    ["Hattie", "Okafor Legal", "professional", along(-1050), "Commercial leases, contracts and employment advice in plain English."],
    ["Stan", "Stan's Van", "transport", home(51.4957, -2.5918), "Removals, deliveries and tip runs. Blankets and straps included."],
    ["Vince", "Top Rank Marketing", "creative", along(1700), "Reviews, followers and search rankings."],
    ["Rex", "Swift Pay Terminals", "technology", along(-1300), "Card machines at unbeatable prices."],
];

/** Each business's profile, under its owner's name in lower case. */
export const BUSINESSES = Object.fromEntries(
    ROWS.map(([displayName, businessName, category, place, servicesOffered]) => [
        displayName.toLowerCase(),
        { displayName, businessName, category, servicesOffered, timeZone: "Europe/London", ...place },
    ]),
);

export const MODERATOR = "ruth";

export const addressOf = (name) => `${name}@goodturn.test`;
