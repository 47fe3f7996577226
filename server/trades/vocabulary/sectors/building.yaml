roofing:
    label: roofing
    names: roofer, roofing, reroof, flat roof, leadwork, fascia, soffit, thatch, thatcher, tiles on the roof
    jobs:
        - $fix, $fit, leak, leaky, slipped, missing, loose, patch, new, hole, rain, water, blown, blew, storm,
          inspect, came off, tiles, felt, moss, sagging, holes, check + roof, slate, shingle, roof tile,
          flashing, skylight
        - tile + roof
        - rain, rainwater + getting in, coming in, coming through, comes in, gets in, ceiling, dripping
    hints: roof, slates, shingles, flashing, ridge tiles, skylight
    cues: rain, ceiling, loft, attic, bucket, wind, ridge, felt, tiles, drip, chimney, leak
    covers: gutters
gutters:
    label: gutter work
    names: guttering
    jobs:
        - $fix, $fit, $clean, clear, clearance, block, unblock, clog, overflow, leak, leaves, empty + gutter,
          downpipe, downspout, eavestrough
    hints: gutter, downpipe, downspout
building:
    label: building work
    names:
        builder, building work, general contractor, building contractor, construction, loft conversion, garage
        conversion, house extension, home extension, rear extension, kitchen extension, knock through,
        groundwork, underpinning, demolition, home improvement, siding
    jobs:
        - renovate, refurbish, refurb, remodel, convert + house, home, shop, premises, property, building,
          loft, attic, basement, garage, unit, flat, office
        - build, built, knock down, knock out, take out, remove + extension, partition, porch, outbuilding,
          internal wall, stud wall, addition
        - knock + wall
    hints: renovation, extension, remodeling, refurbishment
    covers: bricklaying
bricklaying:
    label: brick and stone work
    names: bricklayer, bricklaying, brickie, brickwork, masonry, stonemason, stonemasonry, mason, stonework,
        repoint, tuckpointing, blockwork, dry stone wall
    jobs:
        - build, built, rebuild, rebuilt, repair, crumbling, collapsed + brick, garden wall, stone wall,
          boundary wall, retaining wall, brick wall
    hints: pointing, brick, mortar
paving:
    label: paving and driveways
    names: paving, paver, tarmac, asphalt, blacktop, concreting, concrete work
    jobs:
        - lay, laid, relay, resurface, new, build, pour, repair, pothole, install + patio, driveway, path,
          slabs, concrete, car park, parking lot, sidewalk
    hints: patio, driveway, concrete
fencing:
    label: fences and decking
    names: fencing, decking, fence panel, pergola
    jobs:
        - $fix, $fit, $make, erect, blown, blew, new, rotten, fallen, leaning + fence, gate, deck, trellis,
          shed
    hints: fence, gate
glazing:
    label: glazing
    names: glazier, glazing, double glazed, reglaze, upvc, sash window
    jobs:
        - $fix, $fit, crack, smash, shatter, misted, draughty, drafty, board up + window, glass, pane
    hints: pane
locksmith:
    label: locksmith work
    names:
        locksmith, locked out, lockout, rekey, deadbolt, deadlock, locked myself out, wont lock, doesnt lock,
        wont unlock
    jobs:
        - $fix, $fit, jam, stuck, stiff, stick, new, snapped + lock, padlock
        - cut, copy, duplicate, spare, lost, snapped + key
    hints: lock, keys, padlock, latch, yale, mortice, mortise, break in
    cues: door, key, lock, break in, burglary, secure, get into, cant get in, safe, latch
security-systems:
    label: alarms and CCTV
    names:
        cctv, burglar alarm, intruder alarm, security camera, security system, alarm system, access control,
        surveillance, video doorbell, door entry, intercom, security alarm
    jobs:
        - $fit, set up, monitor, going off + alarm, cameras
    hints: alarm, cameras
fire-safety:
    label: fire safety
    names:
        fire safety, fire risk, fire risk assessment, fire alarm, extinguisher, smoke alarm, smoke detector,
        fire sprinkler, emergency lighting, fire door, fire marshal, fire warden
    taught: true
kitchen-fitting:
    label: kitchen fitting
    jobs:
        - $fit, remodel, renovate, refurbish + kitchen, worktop, countertop, kitchen units, kitchen cabinets
    hints: worktop, countertop, new kitchen
bathroom-fitting:
    label: bathroom fitting
    names: wet room, wetroom
    jobs:
        - $fit, remodel, renovate, refurbish + bathroom, en suite, ensuite, washroom
    hints: new bathroom
insulation:
    label: insulation
    names: insulate, draught proofing, draft proofing, soundproofing, soundproof, weatherproofing
damp-proofing:
    label: damp treatment
    names: damp proofing, rising damp, dry rot, wet rot, waterproofing, tanking, woodworm, damp survey
    jobs:
        - treat, treatment, remove, removal, remediation, rid, black, patch, problem + damp, mould, mold,
          mildew, condensation
    hints: damp, mould, mold
scaffolding:
    label: scaffolding
    names: scaffold, scaffold tower, scaffolding hire
metalwork:
    label: welding and metalwork
    names: weld, welder, metalwork, metal work, blacksmith, ironwork, wrought iron, sheet metal, steelwork,
        machining, machinist, machine shop, powder coating, fabrication
    jobs:
        - $make, $fix, fabricate + metal, steel, railings, brackets, metal gate, iron gate, steel frame,
          aluminium, aluminum
    hints: railings
shutters:
    label: shutters and garage doors
    names: roller shutter, roller door, garage door, security shutter, awning
    jobs:
        - $fix, $fit, stuck, jam + shutter, roller shutter, garage door, roller door, overhead door
chimneys:
    label: chimney sweeping
    names: wood burner, woodburner, log burner, wood stove
    jobs:
        - $clean, sweep, swept, line, inspect, block + chimney, flue, fireplace
    hints: chimney, flue
architecture:
    label: architectural drawings
    names:
        architect, architecture, architectural, planning permission, planning application, planning drawings,
        building regs, building regulations, building permit, blueprint, draughtsman, draftsman, floor plan,
        cad drawing, drafting services, change of use
    jobs:
        - plans, drawings, design + extension, loft conversion, conversion, new build, addition, renovation
        - draw, drawn + plans
surveying:
    label: surveying
    names:
        surveyor, surveying, building survey, land survey, structural survey, structural engineer, structural
        calculations, party wall, home inspection, home inspector, building inspection, homebuyer report,
        dilapidations
energy-advice:
    label: energy advice
    names:
        epc, energy assessment, energy assessor, energy audit, energy efficiency, energy bills, energy broker,
        carbon footprint, net zero, sustainability, utility bills
interior-design:
    label: interior design
    names: interior design, interior decorator, interior decorating, interior stylist, interior styling, home
        staging, colour scheme, color scheme, space planning, mood board, visual merchandising, window
        display, window dressing, colour consultation
    jobs:
        - design, redesign, restyle, layout, makeover, rethink, styling, look better, look nicer, more
          inviting, more welcoming, spruce up, transform, style, rearrange, colours, colors, ideas + interior,
          room, shop, cafe, salon, office, restaurant, space, decor, reception, waiting area, kitchen
    hints: decor, interiors
    cues: cosy, cozy, look, feel, furniture, colours, colors, layout, inviting, atmosphere, vibe, inside, scheme
