# Lists that several trades share. A sector file writes $fix to mean every phrase of `fix`.
fix: fix, repair, repairman, mend, broken, broke, bust, faulty, fault, serviced, servicing, service my, a
    service, annual service, full service, maintain, maintenance, not working, stopped, stops, wont, doesnt
    work, isnt working, playing up, acting up, packed up, packed in, on the blink, died, dead, damaged, look
    at, looked at, looking at, sort, overhaul, troubleshoot, diagnose, problem, trouble, issue, dodgy,
    knackered, engineer, technician, noise, noisy, failed, failing, given up, gave up, seeing to, on its last
    legs, kaput, conked out, not starting, out of order, acting funny, on the fritz, tlc, wrong, seen to,
    checked, checking, once over
fit: fit, fitter, install, instal, installation, replace, put in, put up, putting up, putting in, refit,
    upgrade, swap out, change, add, extra
make: make, made, maker, build, built, builder, create, bespoke, custom, handmade, produce, commission, knock
    up, put together
design: design, redesign, create, draw up, refresh, revamp, mock up, lay out, layout, artwork, makeover, redo,
    redone
clean: clean, cleaner, wash, washer, scrub, dirty, filthy, grubby, grimy, mucky, degrease, sparkling, spotless
teach: lesson, class, tuition, tutor, teach, teacher, taught, learn, course, coach, instructor, instruction,
    training, masterclass, beginners
hire: hire, rent, rental, borrow, loan, lend, use of, lease, access to
write: write, writer, written, rewrite, rewritten, draft, wording, reword
premises:
    office, shop, store, house, home, flat, apartment, premises, salon, studio, cafe, restaurant, pub, bar,
    kitchen, bathroom, toilets, restroom, room, unit, workshop, clinic, surgery, gym, property, airbnb,
    holiday let, place, workplace, workspace, bakery, showroom, hallway, bedroom, reception
vehicle: car, van, vehicle, truck, auto, automobile, automotive, motor, lorry, pickup, minibus, suv, fleet,
    transit, campervan
dog: dog, puppy, pup, pooch, doggy, doggie, canine, spaniel, labrador, poodle, cockapoo, terrier, collie,
    retriever, labradoodle, doodle, dachshund, greyhound, whippet, beagle, pug, bulldog, husky, schnauzer,
    lurcher, my lab, shepherd, staffie, hound, mutt
pet: pet, cat, kitten, rabbit, guinea pig, hamster, animal, parrot, chickens, hens
child: child, children, kid, toddler, baby, son, daughter, little one, twins, infant, year old, little boy,
    little girl, my boy, my girl, boys, girls, newborn, youngest, grandchildren
garment: clothes, clothing, garment, dress, suit, trousers, pants, jeans, jacket, coat, skirt, shirt, gown,
    uniform, blazer, outfit, sleeves, costume, apparel
language: french, spanish, german, italian, portuguese, polish, mandarin/chinese/cantonese, japanese, korean,
    arabic, russian, ukrainian, dutch, greek, turkish, hindi, urdu, punjabi, bengali, welsh, irish, swedish,
    romanian, vietnamese, hebrew, latin, sign language/bsl/asl
instrument: piano/keyboard/pianist, guitar/guitarist, bass, violin/fiddle/viola, cello, drum/percussion,
    saxophone/sax, flute, clarinet, trumpet/trombone, ukulele, banjo, harp, accordion, bagpipes
