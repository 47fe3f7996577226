catering:
    label: catering
    names:
        catering, caterer, catered, cater my, buffet, canapes, platters, finger food, hog roast, food truck,
        street food, grazing table, grazing board, party food, nibbles, hors doeuvres, appetisers
    jobs:
        - food, lunch, feed, sandwiches, cater, cook, dinner, breakfast, refreshments, bbq, barbecue, spread +
          party, event, guests, people, meeting, launch, wedding, team, staff, office, workshop, crew,
          conference, opening, away day, corporate, working, training day, crowd
    hints:
        food, lunch, sandwiches, cater, barbecue, bbq, refreshments, a spread, snacks, afternoon tea, wraps,
        samosas, paella, tacos, feed, feeding, cooking
    cues: feed, guests, hungry, people, menu, spread, snacks, vegan, vegetarian, hot, tea, dishes, bites, mouths
    covers: meals
meals:
    label: meals
    names:
        private chef, personal chef, meal prep, ready meals, home cooked, batch cooking, supper club, dinner
        for two, meal for two, meal vouchers, tiffin
    hints: chef, meal, lunch, dinner, pizza, curry, breakfast, brunch, takeaway, cook, sandwiches, soup
    covers: catering
cakes:
    label: cakes
    names:
        cake, cupcake, cake maker, cake decorating, cake decorator, brownies, macarons, patisserie, traybake,
        cookies, biscuits, dessert, cheesecake, gateau, sweet treats
    jobs:
        - bake, baker, $make, $design, decorate + cake, cupcake
    hints: sponge, something sweet, treats, puddings, tarts, bakes, baking, icing, flapjacks, bake
    cues: sweet, icing, iced, tier, tiers, sponge, birthday, bake, fondant, buttercream, treats, chocolate,
        gluten free
bread:
    label: bread and pastries
    names:
        bread, sourdough, loaf, loaves, pastries, pastry, croissant, baguette, bagel, focaccia, baked goods,
        buns, scones, muffins, doughnuts, donuts, brioche, ciabatta, pretzels
    hints: bakery, baking, bakes, rolls, pies
    cues: baker, fresh, daily, morning, oven
coffee:
    label: coffee
    names: coffee beans, coffee roaster, roastery, roasted coffee, barista, coffee cart, coffee van, espresso
        bar, flat white, latte, cappuccino, speciality coffee, specialty coffee, free coffee, coffee supply,
        coffee supplier, espresso beans, roasted beans, espresso blend
    jobs:
        - bags, supply, kilo, roast, brew, cups, daily, morning, free + coffee, beans
    hints: coffee, espresso, beans, hot drinks, caffeine
drinks:
    label: beer, wine and spirits
    names: craft beer, beer, ale, lager, cider, keg, cask, wine, sommelier, gin, whisky, whiskey, prosecco,
        champagne, kombucha
    hints: brewery, distillery, winery
    kinds: beer/ale/lager/keg/cask/brewery, wine/sommelier/prosecco/champagne/winery,
        gin/whisky/whiskey/spirits/distillery, cider, kombucha
    taught: true
bar-service:
    label: bar service
    names:
        bartender, bartending, mobile bar, cocktail, mixologist, bar staff, barman, pop up bar, bar hire, run
        the bar
    hints: drinks
produce:
    label: fresh produce
    names:
        veg box, vegetable box, fruit and veg, greengrocer, fresh produce, vegetables, veg, microgreens, salad
        leaves, fresh herbs, eggs, fruit box, seasonal produce, local produce, veggies
    hints: fruit, herbs, salad, tomatoes
butchery:
    label: meat and fish
    names: butcher, butchery, fishmonger, sausages, charcuterie, fresh fish, seafood
    hints: meat, bacon, steak, beef, lamb, pork
    kinds: butcher/butchery/meat/sausages/bacon/beef/pork/lamb, fish/fishmonger/seafood
confectionery:
    label: chocolates and ice cream
    names: chocolatier, chocolates, fudge, truffles, confectionery, ice cream, gelato, candy, sweets
    kinds: ice cream/gelato, chocolate/chocolatier/truffles/fudge/candy/sweets
beekeeping:
    label: beekeeping
    names: beekeeper, beekeeping, bee keeper, bee keeping, beehive, hive, apiary, bees, honey, swarm
    taught: true
event-planning:
    label: event planning
    names: event management, event manager, on the day coordination
    jobs:
        - plan, planner, organise, organiser, coordinate, arrange, pull together, manager, promoter, logistics
          + event, wedding, party, launch, conference, celebration, festival, away day, retreat, opening,
          anniversary, trade show, gala, convention, christmas do, trade fair, craft fair, open day,
          fundraiser
    cues: guest list, suppliers, vendors, running order, party, event, logistics, venue, on the day
floristry:
    label: flowers
    names: florist, floristry, flowers, floral, bouquet, flower arrangement, flower arranging, buttonholes,
        boutonniere, corsage, wreath, centrepiece, centerpiece, posy, blooms, floral design, flower delivery,
        table arrangements
    hints: flower, stems, arrangements, vase, roses, peonies, tulips, a bunch, weekly bunch, garland, foliage,
        lilies, orchids, dahlias, petals, sunflowers
    cues: vase, roses, tulips, peonies, stems, fresh, arrangement, bunch, foliage, dried, tables, arch, greenery
event-decor:
    label: balloons and party decor
    names:
        balloon, venue styling, venue dressing, event styling, event decor, party decorations, wedding decor,
        chair covers, backdrop, party decor
event-hire:
    label: marquee and party hire
    names: marquee, gazebo, bouncy castle, bounce house, party rental, tipi, inflatables, portable toilet,
        portaloo
    jobs:
        - $hire + tent, tables, chairs, glassware, crockery, dance floor
    kinds: marquee/gazebo/tent/tipi, bouncy castle/bounce house/inflatables, portable toilet/portaloo,
        tables/chairs/glassware/crockery
photo-booths:
    label: photo booths
    names: photo booth, photobooth, selfie mirror, magic mirror
sound-and-light:
    label: sound and lighting hire
    names:
        pa system, pa hire, sound system, sound and lighting, stage lighting, av, audio visual, audiovisual,
        event lighting, uplighting
    jobs:
        - $hire + projector, speakers, microphone, pa, stage, lighting
    hints: projector, microphone
dj:
    label: DJing
    names: dj, djs, djing, deejay, disc jockey, disco, karaoke
    jobs:
        - spin, play + records, tunes, tracks, decks
    hints: music, playlist, the decks, dance floor, dancefloor
    cues: tunes, dancing, party, dance, records, set, spin
live-music:
    label: live music
    names: live music, musician, live band, wedding band, covers band, cover band, function band, ceilidh,
        singer, guitarist, pianist, violinist, harpist, saxophonist, cellist, string quartet, jazz, acoustic
        set, acoustic duo, vocalist, busker, piper, bagpiper
    jobs:
        - live, perform, acoustic + $instrument, music, songs
        - sing, play, perform + night, evening, wedding, party, pub, event, launch, reception, guests,
          opening, ceremony, set, brunch, diners
        - play, playing + at my, for my guests, for my customers, for diners
    hints: band, music, gig, acoustic, duo, trio
    cues: sing, play, songs, tunes, set, covers, background, live
entertainers:
    label: party entertainment
    names: entertainer, magician, magic show, close up magic, clown, face paint, face painter, facepainting,
        balloon modelling, balloon animals, balloon twisting, puppet, juggler, circus, comedian, stand up
        comedy, compere, emcee, quizmaster, quiz host, storyteller, santa, party games
    jobs:
        - entertain, amuse + $child
        - paint + faces
    hints: entertainment, magic, mc
    kinds: magician/magic, face/facepainting, comedian/comedy/compere/emcee/mc, quiz/quizmaster,
        clown/juggler/circus, puppet, santa, balloon
event-staff:
    label: waiting and shop cover
    names:
        waiting staff, wait staff, waitstaff, waiter, waitress, event staff, front of house, kitchen porter,
        shop cover, mind the shop, cover a shift, shift cover, mind my stall
celebrant:
    label: ceremonies
    names: celebrant, officiant, officiate, toastmaster, naming ceremony, vow renewal
funerals:
    label: funerals
    names: funeral director, undertaker, funeral home, cremation, mortician, headstone, gravestone
