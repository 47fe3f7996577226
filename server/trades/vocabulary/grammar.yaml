# The small words that give a text its shape. They are matched as written, in lower case.

definite: the, my, our, your, their, his, her, its, this, these, those
indefinite: a, an, some, any
own: my, our

# These part the items of a list.
joiners: and, or, plus, also, including, offering, providing, specialising, like, then

# What follows one of these is only the setting: "a website for my café".
settings:
    for, at, in, of, on, about, from, with, to, so, because, while, whilst, when, after, before, by, into,
    onto, as, since, who, that, which, if, near, without, during, until, using, ahead, featuring, showing,
    promoting, outside, inside, behind, around, across, over, above, under, beside, through, along

# These begin a new request in the middle of a list.
openers: someone, somebody, anyone, help, i, we, need, maybe, possibly, ideally

negations: not, except, excluding

# "I run a bakery" says who is asking, up to the word that begins the asking.
introductions:
    im a, were a, as a, i run, we run, i own, we own, i sell, we sell, i make, we make, i teach, we teach,
    opening a, opened a, starting a, started a, launching a, we are a, i am a
asking: need, needs, needing, want, wants, wanting, looking, seeking, after, would, could, with, who, whose, in

businesses:
    business, businesses, company, companies, firm, firms, shop, shops, store, stores, studio, studios, salon,
    salons, practice, clinic, clinics, agency, centre, center, school, cafe, restaurant, bakery, brewery,
    barbershop, barbers, florists, gym, nursery, spa, parlour, parlor, boutique, brand, brands, startup,
    venture, classes, clients, customers, round, bar, pub, deli, florist, garage, gallery, hotel, farm, club

# "Yoga mats" are not yoga.
goods: supplies, products, equipment, materials, mats, mat, kit, kits, gear, tools, accessories, parts, boxes,
    stands, tins, magazine, magazines, bag, bags, case, cases

# Words that any post might hold, and that say nothing of what is wanted.
filler:
    i, im, id, ill, ive, we, weve, me, us, you, youll, it, they, them, is, are, am, be, been, was, were, do,
    does, doing, done, dont, cant, have, has, had, get, gets, getting, got, can, could, will, would, should,
    may, might, give, take, make, go, come, up, out, off, over, down, all, more, much, many, few, bit, lot,
    lots, very, really, just, one, two, three, four, five, six, ten, couple, half, per, each, every, other,
    something, anything, everything, whatever, things, stuff, kind, sort, type, what, how, where, no, yes,
    please, thanks, help, helping, hand, assistance, support, advice, advise, consultation, consultations,
    consultant, consultants, consulting, consultancy, service, services, work, works, job, jobs, session,
    sessions, offer, offers, offered, provide, swap, swaps, swapping, exchange, barter, trade, return, wanted,
    needed, required, open, suggestions, ideas, useful, happy, love, new, old, good, great, best, nice,
    lovely, beautiful, decent, proper, quick, fast, small, little, big, large, simple, basic, full, general,
    various, miscellaneous, local, locally, nearby, neighbour, neighbours, neighbor, neighbors, neighbourhood,
    neighborhood, area, town, free, cheap, affordable, discount, discounted, voucher, vouchers, worth, value,
    quality, professional, experienced, qualified, certified, licensed, insured, accredited, fully, expert,
    specialist, skilled, reliable, trustworthy, friendly, bespoke, custom, customised, personalised, tailored,
    handmade, homemade, artisan, traditional, vintage, antique, luxury, organic, eco, sustainable, freelance,
    freelancer, independent, mobile, online, onsite, indoor, outdoor, private, personal, commercial,
    residential, domestic, industrial, corporate, contractor, contractors, office, offices, home, house,
    premises, team, staff, group, groups, people, person, kids, children, adults, beginner, wedding, weddings,
    party, parties, event, events, birthday, christmas, anniversary, launch, urgent, urgently, asap, soon,
    now, next, today, tomorrow, regular, occasional, ongoing, daily, weekly, fortnightly, monthly, quarterly,
    annual, seasonal, hour, hours, hourly, day, days, week, weeks, month, months, year, years, time, morning,
    mornings, afternoon, afternoons, evening, evenings, weekend, weekends, weekday, weekdays, lunchtime,
    monday, tuesday, wednesday, thursday, friday, saturday, sunday, mondays, tuesdays, wednesdays, thursdays,
    fridays, saturdays, sundays, spring, summer, autumn, winter, restore, restored, restoring, restoration,
    refurbishment, refurbished, install, installed, installation, inspection, inspections, removal, treatment,
    treatments, therapy, workshop, workshops, supply, supplier, making, maker, made, design, designs,
    management, planning, testing, better, look, first, keep, built, above, here, there, myself, twice,
    helper, fresh
