courier:
    label: deliveries
    names:
        courier, delivery driver, delivery service, local delivery, same day delivery, deliveries, last mile,
        delivery run, delivery round, messenger, drop offs, multi drop, errand, drop my, deliver my, deliver
        to
    jobs:
        - deliver, delivery, drop off, dropped off, dropping off, drop, collect, pick up, picked up,
          transport, take, taken, run, send, ferry, get + parcel, package, orders, goods, documents
        - deliver, delivery + bike, van, customers, across town, around town
        - to deliver, can deliver, delivering + cakes, bread, flowers, bouquets, meals, food, lunches, boxes,
          hampers, products, stock
        - delivered, dropped off + my cakes, my bread, my flowers, my bouquets, my meals, my food, my lunches,
          my boxes, my hampers, my products, my stock
    hints: delivery, parcels, to deliver, can deliver, i deliver, we deliver, delivering
    cues:
        drop, orders, customers, round, route, doorsteps, boxes, depot, post office, driver, run, across town,
        same day, collect, wholesaler
removals:
    label: removals
    names:
        man and van, man with a van, woman with a van, van and driver, man with van, movers, moving company,
        moving house, house move, office move, removal firm, removal company, removal van, removalist,
        relocate, heavy lifting, moving help, someone with a van, house removals, office removals, moving
        services, guy with a truck
    jobs:
        - move, shift, transport, haul, carry, lug, removals + furniture, sofa, couch, house, office, flat,
          apartment, boxes, piano, premises, stock, equipment, desks, fridge, van, truck, stuff, studio, shop,
          wardrobe, belongings, counter, unit
        - man, men, woman, guy, lad, someone, somebody, muscle, pair of hands + van, truck, luton, pickup
        - collect, pick up, picked up, fetch, take, bring + furniture, sofa, cabinet, display cabinet,
          wardrobe, counter, stock, equipment, table, fridge, dresser
        - transport + filing cabinets, furniture, sofa, wardrobe, market stall, piano
        - move, shift, take, get + to my new
    hints:
        removals, moving, hauling, a van, van, transport, shifting, lugging, packing, filing cabinets, move a,
        shift a, moved, haul a, carry a
    cues: lift, lifting, heavy, carry, load, unload, muscle, strong, new premises, new unit, new place, across
        town, move, upstairs, bulky
    covers: courier
freight:
    label: freight and fulfilment
    names: freight, haulage, haulier, trucking, pallet delivery, logistics, fulfilment, fulfillment, pick and
        pack, customs broker, customs clearance, customs paperwork, packing and shipping
    jobs:
        - get, send, ship, deliver + a pallet
    hints: shipping
taxi:
    label: taxis and lifts
    names:
        taxi, minicab, cab, taxicab, chauffeur, private hire, airport run, airport transfer, limo, limousine,
        minibus hire, coach hire, shuttle, wedding car, charter bus
    jobs:
        - lift, ride, drive, take me, get me, pick up, transport + airport, station
    hints: driver, airport
vehicle-hire:
    label: van and car hire
    jobs:
        - $hire + van, car, truck, trailer, vehicle, pickup, campervan
towing:
    label: towing
    names: tow, tow truck, breakdown recovery, vehicle recovery, roadside assistance, jump start
driving-lessons:
    label: driving lessons
    names: driving test, driving school, driver ed, drivers ed, driver education, learner driver, pass plus,
        theory test, road test, parallel parking
    jobs:
        - $teach, refresher + drive, driver
    taught: true
travel:
    label: travel planning
    names: travel agent, travel agency, travel planning, travel planner, itinerary, tour operator
    jobs:
        - book, plan, arrange, organise + holiday, vacation, flights, trip, travel, honeymoon
tours:
    label: guided tours
    names: tour guide, guided tour, walking tour, guided walk, sightseeing, food tour, balloon ride, boat trip
accommodation:
    label: accommodation
    names: bed and breakfast, b and b, guest house, guesthouse, accommodation, overnight stay, place to stay,
        somewhere to stay, hotel room, weekend stay, night stay, lodging
    hints: holiday cottage, holiday let, vacation rental, glamping
