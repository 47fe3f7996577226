cleaning:
    label: cleaning
    names:
        cleaner, cleaning lady, janitor, janitorial, housekeeping, housekeeper, housework, maid, deep clean,
        spring clean, end of tenancy, custodial, hoover, vacuuming, mop, dusting, housecleaning, builders
        clean, move out clean, end of lease
    jobs:
        - $clean, tidy + $premises, domestic, commercial, residential, floor, building, desks
    hints: clean, scrub, vacuum, cleanings, tidying, a spruce up, blitz, changeovers, elbow grease, dust,
        sanitise, disinfect, going over, once over, spick and span, housekeep, chores, clean up, cleanup
    cues: dust, floors, bins, toilets, surfaces, wipe, sweep, tidy, mess, closing, after hours, top to bottom,
        grime, sparkle, changeover, turnover, guests, polish, shipshape, once a week, loos, kitchen
    covers: oven-cleaning
window-cleaning:
    label: window cleaning
    names: squeegee, water fed pole, reach and wash, glass sparkling, windows sparkling
    jobs:
        - $clean, streak, streaky, smear, smeary, polish, smudge, dirt, grime, bird mess, gleaming, shiny,
          fingerprints + window, glass, shopfront, shop front, storefront, conservatory, skylight
    hints: windows done, windows doing, do my windows, windows
carpet-cleaning:
    label: carpet and upholstery cleaning
    jobs:
        - $clean, shampoo, steam, stain, smell, deep clean, steam clean + carpet, rug, upholstery, sofa,
          couch, mattress
    hints: carpets, rugs
oven-cleaning:
    label: oven cleaning
    jobs:
        - $clean, greasy, grease, deep clean + oven, hob, extractor, range hood, cooker, grill, canopy, fryer
pressure-washing:
    label: pressure washing
    names: pressure wash, jet wash, jetwash, power wash, powerwash, soft wash, graffiti removal, sandblasting,
        pressure clean
    jobs:
        - $clean, pressure wash, jet wash, power wash, blast, moss, mossy, algae, slippery, hose, chewing gum,
          grime, green slime + patio, driveway, decking, deck, paving, forecourt, pavement, sidewalk,
          graffiti, terrace, courtyard, step, front step, brickwork, yard, path, car park
        - remove, rid + graffiti
laundry:
    label: laundry and ironing
    names: laundry, launder, launderette, laundrette, laundromat, ironing, ironed, dry clean, dry cleaner,
        drycleaning, drycleaner, wash and fold, service wash, linen service, linen supply, dry and iron, wash
        and iron, wash and dry, washed and pressed, washed and folded, washed and dried
    jobs:
        - $clean, iron, press + towels, linen, sheets, tablecloths, shirts, napkins, bedding, uniforms,
          aprons, clothes, whites, duvet, suits, garment, pillow, blanket, curtains, kit, robes
    hints: linen, towels, my washing, pressing, tablecloths
waste-removal:
    label: rubbish removal
    names: house clearance, office clearance, garage clearance, shop clearance, tip run, dump run, skip hire,
        dumpster, waste carrier, recycling, to the tip, to the dump, cleanout, scrap metal, van load of
        rubbish, van load of junk
    jobs:
        - remove, removal, clear, clearance, collect, haul, take away, taken away, taking away, rid, dispose,
          cart, pick up, pickup, shift + rubbish, junk, waste, trash, garbage, rubble, debris, cardboard,
          refuse, scrap, pallets, offcuts, clutter
        - haul away, take away, taken away, taking away, rid, dispose, cart away, hauled away + furniture,
          sofa, fridge, mattress, couch, fittings, desks, appliance, stuff, counter, carpet, shelving, old,
          chairs, freezer, boxes
        - clear out, cleared out, clear, empty + garage, shed, loft, attic, cellar, basement, lock up,
          stockroom, storeroom, back room, unit
    hints:
        rubbish, junk, trash, clearance, haul away, clear out, cleared out, rubble, garbage, debris, skip, the
        tip, the dump, waste, cardboard, clutter
    cues: van load, load, skip, tip, dump, gone, to go, bags, pile, unwanted, broken, bin, rubble, leftover
pest-control:
    label: pest control
    names: pest, pest control, exterminate, fumigate, infestation, vermin, rodent, mice, rats, cockroach,
        roaches, bed bugs, bedbug, termite, wasp, hornet, ants, bird proofing, mole catcher, droppings,
        mosquito, pest eradication
    jobs:
        - rid, problem, trap, control, remove, removal, nest, treatment, deter + mouse, rat, pigeon, moth,
          flea, squirrel, mole, seagull, gull, flies, raccoon, ant, bugs, insect
    hints: rat, fleas, moths, pigeons, a mouse, rat, squirrels, insects, bugs, critters, nest, mouse, flies,
        moles, silverfish, beetles, spiders, weevils, gulls, seagulls, raccoons
    cues:
        scratching, gnaw, chew, scurrying, walls, loft, attic, traps, bait, holes, crawling, visitors, furry,
        unwanted, sacks, cellar
gardening:
    label: gardening
    names: gardener, gardening, garden work, yard work, yardwork, lawn care, lawncare, mow, mown, weeding,
        weeded, strim, groundskeeping, groundskeeper, grounds maintenance, green fingers, green thumb, leaf
        clearing, green fingered, snow removal, snow clearing, snow cleared, snow shoveling, snow plowing,
        overgrown patch, overgrown plot, replant
    jobs:
        - cut, trim, tidy, prune, weed, overgrown, maintain, maintenance, clear, clearance, look after,
          looking after, rake, plant, water, sort, jungle, clean up, cleanup, tame, dig, care, keep, seed,
          reseed, feed, aerate, scarify, mulch + garden, lawn, grass, hedge, yard, backyard, shrub, bushes,
          borders, flower bed, flowerbed, roses, leaves, allotment, planters, ivy, brambles, hanging baskets,
          window boxes
    hints:
        garden, lawn, hedge, weeds, grass, pruning, planting, hanging baskets, mower, borders, shrubs, flower
        beds, ivy, brambles, nettles, mulch, topiary, allotment, yard, backyard, planters, window boxes,
        leaves, veg patch, horticulture, outdoor space, green space, back yard, front yard, grounds,
        flowerbeds, overgrown
    cues:
        plants, flowers, beds, bulbs, compost, soil, pots, nettles, patio, outside, outdoor, greenery, verge,
        veg patch, out of control, green, wild, courtyard
    covers: landscaping
landscaping:
    label: landscaping
    names:
        landscaping, landscaper, landscaped, landscape gardener, landscape design, landscape architect, turf,
        sod, artificial grass, hardscape, irrigation, planting plan, raised beds, sprinkler system
    jobs:
        - $design, landscape, transform + garden, yard, backyard, courtyard, outdoor space
    covers: gardening, paving, fencing
tree-surgery:
    label: tree surgery
    names:
        tree surgeon, tree surgery, arborist, arboriculture, tree work, tree service, tree care, stump, crown
        reduction, pollard
    jobs:
        - cut, fell, prune, trim, remove, removal, lop, overhang, take down, taking down, taken down, dead,
          chop, fallen, come down, hanging, reduce, thin, overgrown, leaning, dangerous, too tall, shape,
          diseased + tree, branch, conifer, sycamore, limb, leylandii, my oak, old oak, willow
    hints: branches, a branch, conifer, leylandii, a tree, trees cut
    cues: oak, ash, beech, birch, pine, maple, elm, poplar, cherry, apple, come down, chainsaw, roots, trunk,
        crown, cut back, blocking the light, tree
house-plants:
    label: indoor plants
    names:
        house plant, houseplant, indoor plant, office plant, plant care, terrarium, plant nursery, succulents,
        seedlings, potted plants
    hints: plants
pools:
    label: pool and hot tub care
    jobs:
        - $fix, $clean, service, care, chemicals, green + pool, swimming pool, hot tub, jacuzzi
aquariums:
    label: aquarium and pond care
    names: aquarium, fish tank, aquascaping, koi
    jobs:
        - $fix, $clean, $make + pond
decluttering:
    label: decluttering
    names: declutter, professional organiser, home organising, home organisation, clutter, hoarding
    jobs:
        - organise, reorganise + stockroom, closet, wardrobe, garage, cupboards, storeroom, pantry
house-sitting:
    label: house sitting
    names: house sit, house sitter, housesitting, housesitter
security-guards:
    label: security staff
    names: security guard, security staff, door staff, doorman, door supervisor, bouncer, night watchman,
        keyholding, security patrol, event security, bodyguard, guard service, stewards
    jobs:
        - security + event, door, festival, party, night
curtains:
    label: curtains and blinds
    names: soft furnishings, drapery, window treatments, roman blind, roller blind
    jobs:
        - $make, $fit, sew, measure, new, line + curtain, blinds, drapes, cushion
    hints: curtain, blinds, drapes, cushions
property:
    label: lettings and property
    names: estate agent, estate agency, letting agent, lettings, realtor, real estate, property management,
        property manager, property valuation, find a tenant, tenant finding, commercial agent
storage:
    label: storage space
    names:
        storage space, self storage, warehousing, warehouse space, pallet space, lock up, lockup, somewhere to
        store, space to store, place to store, dry storage, cold storage, freezer space, fridge space, secure
        storage, somewhere to keep
    jobs:
        - store, stash + stock, boxes, pallets, inventory, equipment
    hints: storage, warehouse
workspace:
    label: desk space
    names: desk space, hot desk, hotdesk, coworking, co working, office space, spare desk, somewhere to work,
        place to work, shared office
    jobs:
        - $hire + desk, office
    hints: a desk, workspace
room-hire:
    label: room hire
    names:
        meeting space, event space, studio space, rehearsal space, function room, somewhere to hold, somewhere
        to host, somewhere to run, banquet hall, pop up space, space to hold, space to run, space to host,
        space to teach, somewhere quiet, somewhere private, somewhere to meet, somewhere to interview, quiet
        room
    jobs:
        - $hire, spare, by the hour, to hold, to host, to run, to teach + room, venue, hall, studio,
          boardroom, meeting room, treatment room
        - room, space, venue, somewhere, a place, hall + meeting, workshop, seats, classes, meet, event,
          party, rehearse, gathering, exhibition, see clients, interview, hold, host, teach, class, clients
        - $hire, by the hour, to hold, to host + a space
    hints: venue, meeting room, conference room, boardroom, a room, a hall, treatment room, therapy room
    taught: true
kitchen-hire:
    label: kitchen hire
    names: kitchen space, kitchen time, commissary, prep space, oven time
    jobs:
        - $hire + kitchen, commercial kitchen
    hints: commercial kitchen
tool-hire:
    label: tool hire
    names: plant hire
    jobs:
        - $hire + tool, ladder, drill, digger, excavator, generator, mixer, sander, machinery, pressure
          washer, cherry picker
