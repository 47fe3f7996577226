plumbing:
    label: plumbing
    names:
        plumber, plumb, plumbing work, water pressure, stopcock, ballcock, pipework, u bend, burst pipe, water
        leak, pipe fitter, repipe, dripping mixer
    jobs:
        - $fix, $fit, leak, leaky, drip, burst, running, overflow, flush, frozen, stuck, no pressure, low
          pressure, slow, gurgle + tap, faucet, toilet, loo, sink, basin, pipe, shower, cistern, water tank,
          garbage disposal, sump pump, urinal, bath, bathtub, valve, wc, spigot, mixer tap, dripping mixer,
          mixer shower
        - block, unblock, clog, unclog, backed up, backing up, draining, wont drain + toilet, loo, sink,
          basin, shower, bath, plughole, urinal
    hints: tap, faucet, toilet, loo, leak, pipes, sink, cistern, drip, basin, shower, urinal, plughole, water
        tank, garbage disposal, sump pump, water softener, waterworks, flush, standpipe, overflow, burst,
        spigot, bidet, water pipe, waste pipe, mixer tap, toilet seat, cistern
    cues: water, puddle, flood, gurgle, trickle, dribble, washer, seal, drain, plug, wet, mains, cylinder,
        pressure, gushing, seeping
    covers: drains, heating, bathroom-fitting
drains:
    label: drain clearing
    names: drainage, drain jetting, drain survey, septic tank, cesspit, rooter, grease trap
    jobs:
        - $fix, $clean, block, unblock, clog, unclog, clear, smell, smelly, backed up, backing up, jet, snake,
          overflow + drain, sewer, manhole, waste pipe
    hints: drain, sewer, blockage
heating:
    label: heating and boilers
    names:
        heating engineer, gas engineer, gas fitter, gas safe, gas safety, gas certificate, gas check, central
        heating, underfloor heating, power flush, no hot water, no heating, no heat, heat pump, cp12, gas
        work, gas fitting
    jobs:
        - $fix, $fit, service, bleed, cold, leak, check, pressure, cutting out, banging, lukewarm + boiler,
          radiator, furnace, heating, heater, thermostat, hot water, gas fire, combi
    hints:
        boiler, radiator, furnace, heating, thermostat, combi, hot water, heater, pilot light, immersion, gas,
        rads
    cues: freezing, heat, warm, warming, gas, pilot light, fire up, chilly, hot, cold, water, tank, immersion,
        winter, flue
air-conditioning:
    label: air conditioning
    names: air conditioning, air conditioner, aircon, air con, hvac, ventilation, ductwork, mini split, ac unit
    jobs:
        - $fix, $fit, regas, recharge, service + ac, cooling, extractor, extraction
    covers: heating, refrigeration
refrigeration:
    label: refrigeration
    names: refrigeration
    jobs:
        - $fix, $fit, regas, warm, not cold, not cooling, leak + chiller, cold room, cooler, display fridge,
          commercial fridge, walk in fridge, walk in freezer, ice machine, cellar cooling
    hints: chiller, cold room
electrical:
    label: electrical work
    names:
        electrician, electrical, electrics, sparky, rewire, fuse box, fusebox, fuse board, fuseboard, consumer
        unit, breaker panel, circuit breaker, eicr, ev charger, niceic, part p, electrical repair, electrical
        installation
    jobs:
        - $fix, $fit, wire, move, flicker, trip, spark, blow, blown, buzzing, more, hang + socket, outlet,
          lights, lighting, light fitting, light fixture, light switch, switches, fuse, breaker, wiring, plug,
          power point, downlight, spotlight, ceiling fan, circuit, power, dimmer, rcd, security light, outside
          light, pendant light, charging point, a light, lamp, bulb
        - wire, hardwire, connect + oven, cooker, hob, kiln, shed, garage, workshop, extension, kitchen,
          shower, heater
    hints:
        wiring, socket, outlets, fuse, downlight, lighting, wired, breaker, plug points, power points, light
        fittings, light fixtures, light switch, spotlights, dimmer, rcd, leds, led lights, lights, three
        phase, power cut, electricity, earthing, cabling
    cues:
        power, electric, electricity, light, switch, cable, bulb, wire, shock, amp, volt, three phase, meter,
        led, lamp, cutting out, board
    covers: pat-testing
pat-testing:
    label: appliance safety testing
    names: pat test, pat tester, portable appliance, test and tag, pat certificate
solar:
    label: solar panels
    names: solar, solar panel, photovoltaic, battery storage, solar installation
carpentry:
    label: carpentry
    names:
        carpenter, carpentry, joiner, joinery, woodwork, woodworker, cabinet maker, cabinetmaker, cabinetry,
        millwork, built ins, shopfitter, shopfitting, shop fitting, woodturning, a chippy, a chippie
    jobs:
        - $make, fitted, wooden, oak, timber, plywood, made to measure + shelves, shelving, shelf, bookcase,
          bookshelves, cabinet, cupboard, wardrobe, counter, table, bench, furniture, staircase, display unit,
          display stand, desk, closet, alcove, seating, window seat, planter, storage unit, ramp, bar, cubby,
          rack, boxes, steps, headboard, stall, booth, worktable, workbench
        - $fix, $fit, hang, hung, rehang, plane, stick, creak, creaky, rotten, warped + door, skirting,
          baseboard, architrave, stairs, banister, floorboard, door frame, sill, window sill, window frames,
          joists, cupboard, cabinet, drawer, counter, steps
    hints:
        shelving, timber, wooden, skirting, bookcase, bookshelves, cabinets, cupboards, staircase, banister,
        wood, shelves, bench seating, window sill, windowsill, sills, window frames, door frame, doors,
        worktops, panelling, paneling, wainscoting, crown molding, trim work, floorboards, joists, a counter,
        wardrobes, drawers, dovetail
    cues:
        wood, timber, oak, pine, plywood, mdf, drawers, doors, frame, panelling, paneling, reclaimed, storage,
        fitted
    covers: kitchen-fitting
handyman:
    label: help with odd jobs
    names: handyman, handywoman, handyperson, handy man, handy person, odd job, diy, small repairs, minor
        repairs, general repairs, home repairs, household repairs, property maintenance, general maintenance,
        building maintenance, honey do, someone handy, snagging, little repairs
    jobs:
        - put up, putting up, hang, hung, mount, wobbly, loose, wonky, fix + shelf, shelves, picture, mirror,
          curtain pole, curtain rail, curtain rod, hooks, whiteboard, noticeboard, handle, hinge
        - put up, putting up, hang, hung, mount + tv, television, blinds
        - $fix, few, little + bits and bobs, bits and pieces, odds and ends
    hints:
        shelves, shelf, small jobs, little jobs, curtain pole, curtain rail, sealant, caulking, hinges, door
        handle, toolbox, fixer, bits and bobs, repairs, maintenance, a drill
    cues:
        bits and bobs, bits and pieces, odds and ends, fixed, fixing, jobs, list, screw, drill, wall, squeaky,
        sealant, silicone, caulk, doorknob, around the shop, around the house, around the place, put up, rail,
        bracket
    covers: flat-pack
flat-pack:
    label: furniture assembly
    names: flat pack, flatpack, flat pack furniture, ikea
    jobs:
        - assemble, assembly, put together, putting together + furniture, wardrobe, desk, bed, bookcase,
          chairs, drawers, cabinet, shelving, units
        - $make + flat pack, flatpack, ikea, flat pack furniture, ikea furniture
decorating:
    label: painting and decorating
    names: decorator, painter, redecorate, painting and decorating, wallpaper, repaint, lick of paint, coat of
        paint, paint job, paintwork, paperhanging, wall covering, fresh paint, painting contractor,
        paintbrush, paint brush, handy with a paintbrush, handy with a brush
    jobs:
        - paint, painter, decorate, gloss, peeling, freshen up, coats, a coat, colour change, magnolia, brush,
          roller + $premises, wall, ceiling, interior, exterior, shopfront, shop front, storefront, woodwork,
          door, fence, outside, inside, frontage, skirting, trim, window frames, stairwell, front, back wall,
          shed, railings, cabinets, shutters
        - sand, gloss, varnish, stain, strip + woodwork, skirting, banisters
    hints:
        paint, decorating, emulsion, gloss, undercoat, primer, eggshell, feature wall, accent wall, whitewash,
        papering, papered, new colour, new color, fresh coat, walls done
    cues: walls, ceiling, colour, color, white, scuffed, scuffs, freshen, coat, stripped, sanded, primer,
        brighten, flaking, tired, shabby, varnish, touch up
plastering:
    label: plastering
    names: plaster, replaster, plasterboard, plasterwork, drywall, dry lining, sheetrock, skim coat, skimming,
        skimmed, reskim, stucco, artex, coving
    jobs:
        - skim, render, patch, crack, hole, smooth, crumbling + wall, ceiling
    hints: skim, rendering, ceiling, filler, render
    cues: wall, ceiling, bumpy, uneven, bare, filler, fill, blown, cracks, lumpy
tiling:
    label: tiling
    names: tiler, tiling, tiled, retile, regrout, grout, splashback, backsplash, terrazzo, tile my
    jobs:
        - $fix, $fit, lay, laid, crack, loose, setter + tile, mosaic, floor tile, wall tile
        - tile + floor, wall, bathroom, kitchen, shower
    hints: tile, mosaic
flooring:
    label: flooring
    names: flooring, floor layer, parquet, lino, linoleum, lvt, underlay, screed, karndean
    jobs:
        - $fit, lay, laid, relay, layer, new, repair, worn + floor, carpet, laminate, vinyl floor, hardwood,
          carpet tiles
        - lay, laid, fit, fitter + vinyl
        - sand, refinish, varnish, restore, seal, polish + floor, floorboard, hardwood
    hints: laminate, floorboard, floor
