appliance-repair:
    label: appliance repair
    names: white goods
    jobs:
        - $fix, leak, not draining, wont drain, spin, not heating, wont heat, stopped heating, not cooling,
          install, cold + appliance, washing machine, washer, dryer, dishwasher, glasswasher, oven, cooker,
          stove, hob, fridge, refrigerator, freezer, microwave, fryer, catering equipment, oven door, fridge
          door, vacuum cleaner, mixer
    hints: appliance, washing machine, dishwasher, tumble dryer, fridge, freezer
    covers: refrigeration
coffee-machines:
    label: coffee machine repair
    jobs:
        - $fix, descale, service, leak, install, pressure + coffee machine, espresso machine, grinder, coffee
          grinder
    hints: espresso machine, coffee machine
machine-repair:
    label: mower and tool repair
    jobs:
        - $fix, service + mower, lawnmower, lawn mower, chainsaw, small engine, power tool, generator,
          strimmer, machinery, compressor
sewing-machines:
    label: sewing machine repair
    jobs:
        - $fix, service, jam + sewing machine, overlocker, serger
alterations:
    label: sewing and alterations
    names:
        alterations, seamstress, tailoring, a tailor, tailors, dressmaker, dressmaking, sewing, hem, sewist,
        darning, invisible mending
    jobs:
        - alter, take in, taken in, taking in, take up, taken up, taking up, let out, shorten, mend, repair,
          resize, sew, patch, torn, ripped, tailor, stitch, turn up, too long, too big, adjust, fix, fits,
          doesnt fit, too tight, too loose, baggy, needle, sewn, hemmed, made, make, fitted + $garment, aprons
        - $fix, replace, new, sew, stuck + zip, zipper, buttons, lining, seam
        - shorten, take up, taken up, taking up + curtains
    hints: sew, tailor, zip, zipper, stitching, trousers, my suit, mending, my jeans, my dress, wedding dress,
        sewn, sleeves, waistband, cuffs, buttons, aprons, bridesmaid dress
    cues: waist, inch, inches, length, shorter, longer, fit, rip, tear, hole, button, fabric, bridesmaid, thread
shoe-repair:
    label: shoe and leather repair
    names: cobbler, resole, reheel, re sole, re heel, leatherwork, leather goods, shoemaker, new soles, new
        heels, shoe shine, saddler, saddlery
    jobs:
        - $fix, heel, sole, stretch, restore, stitch + shoe, boots, handbag, leather, brogues, belt, luggage,
          sneakers, footwear
    hints: shoes, boots, heels, soles
upholstery:
    label: upholstery
    names: upholstery, upholster, upholsterer, reupholster, reupholstery, loose covers, slipcover
    jobs:
        - recover, re cover, restuff, new fabric, torn, ripped, sagging, new covers, worn, threadbare, seat
          covers, fabric, padding, springs, tatty, shabby, split + chair, sofa, armchair, couch, seat,
          seating, bench, banquette, booth, stool, settee, headboard
        - $fix + upholstery
    hints: armchair, sofa, banquettes, seat pads, recovering
furniture-restoration:
    label: furniture restoration
    names: french polish, upcycle, caning
    jobs:
        - restore, restoration, refinish, repair, mend, strip, revarnish, fix, scratched, wobbly, refurbish +
          furniture, antique, table, dresser, chair, sideboard, chest of drawers, bureau
jewellery:
    label: jewellery
    names: jeweller, jeweler, jewellery, jewelry, goldsmith, silversmith
    jobs:
        - $fix, $make, resize, reset, restring, clasp, remodel + ring, necklace, bracelet, earrings, pendant,
          brooch
    hints: necklace, earrings, bracelet, engagement ring, wedding rings
clocks:
    label: watch and clock repair
    names: watchmaker, clockmaker, horologist
    jobs:
        - $fix, battery, strap, restore, restoration, service + watch, clock, wristwatch, timepiece
    hints: my watch, clock
sharpening:
    label: sharpening
    jobs:
        - sharpen, blunt, dull, grind, hone + knife, knives, scissors, shears, blades, tools, chisels, saw,
          clippers
    hints: sharpening, knives, scissors, shears
instrument-repair:
    label: instrument tuning and repair
    names: luthier
    jobs:
        - $fix, tune, tuner, restring, set up, setup, refret, restore + $instrument, instrument
    kinds: $instrument
bike-repair:
    label: bicycle repair
    names: bike shop, wheel truing, wheel building, derailleur
    jobs:
        - $fix, service, mechanic, tune, puncture, brakes, gears, chain, flat, tyre, tire, wheel + bike,
          bicycle, cycle, ebike, pushbike, delivery bike, cargo bike, electric bike
    hints: bike, bicycle, puncture, delivery bike, cargo bike
car-repair:
    label: vehicle repair
    names:
        mechanic, mot, mots, oil change, brake pads, clutch, cambelt, timing belt, gearbox, alternator, engine
        light, muffler, auto shop, smog check, auto electrician, garage services, head gasket, starter motor,
        grease monkey
    jobs:
        - $fix, service, tune up, diagnostics, rattle, brakes, engine, battery, inspection, overheating,
          stalling, exhaust, knocking, wipers, tune, check, oil, steering, warning light, misfire, squeak,
          leak, breakdown, broken down, stalls, cuts out, cutting out, smoking, pulling, juddering, squealing
          + $vehicle
        - $fix, replace, squeal, squeak, grind, new + brake, engine, exhaust, transmission, suspension
    hints: brakes, exhaust, diagnostics, my car, my van, engine, my truck, a garage, wipers, spark plugs,
        carburettor, carburetor, suspension, coolant, breakdown, my vehicle, work van, company car
    cues:
        engine, warning light, dashboard, oil, gears, steering, wheel, battery, start, smoke, coolant, squeak,
        miles, wipers
    covers: tyres
motorbike-repair:
    label: motorbike repair
    jobs:
        - $fix, service, mechanic, mot + motorbike, motorcycle, scooter, moped
tyres:
    label: tyres
    names: tyre, tires, a tire, flat tire, tire change, tire rotation, tire repair, wheel alignment, wheel
        balancing
bodywork:
    label: vehicle bodywork
    names:
        body shop, bodyshop, auto body, panel beater, panel beating, respray, collision repair, dent removal,
        dent repair, windscreen, windshield, auto glass
    jobs:
        - dent, scratch, scrape, scuff, rust, bodywork, paint, ding, body repair, paintwork + $vehicle,
          bumper, fender, bonnet, wing, alloy
    hints: dent, bumper, bodywork
valeting:
    label: car valeting
    names: valeting, valeted, detailing, detailer, carwash, ceramic coating, full valet, mini valet
    jobs:
        - $clean, valet, detail, wax, polish, hoover, vacuum, deep clean + $vehicle, taxi, cab
    hints: valet
boats:
    label: boat repair
    names: boatyard, boatbuilder, marine engineer, antifouling, shipwright
    jobs:
        - $fix, $clean, service, paint, mechanic + boat, narrowboat, yacht, outboard, dinghy, hull, boat
          engine
