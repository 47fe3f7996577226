tutoring:
    label: tutoring
    names: gcse, a levels, 11 plus, eleven plus, sats, sat prep, act prep, exam prep, exam preparation, test
        prep, homework, ks2, ks3, maths, math, mathematics, algebra, calculus, phonics, times tables, academic
        tutoring, fractions, geometry, trigonometry
    jobs:
        - $teach, revision, revise, exam, struggling, gcse, a level, grades, behind, homework + maths, math,
          science, physics, chemistry, biology, english, history, geography, reading, literacy, numeracy,
          economics, primary, essay, statistics
    hints: tutor, tuition, revision, exams, physics, chemistry, biology
    kinds: maths/math/mathematics/algebra/calculus/numeracy/times
        tables/fractions/geometry/trigonometry/statistics, science/physics/chemistry/biology,
        english/reading/literacy/phonics/essay, history, geography, economics, $language
    taught: true
languages:
    label: language lessons
    names: esl, efl, esol, tefl, ielts, toefl, language school, business english, english conversation,
        conversational english, spoken english, second language, foreign language, improve my english
    jobs:
        - $teach, conversation, conversational, speak, practise, practice, brush up, improve, fluent, rusty,
          basic, gcse, pick up + $language, language
    hints: $language
    kinds: $language, english/esl/efl/esol/ielts/toefl
    taught: true
music-lessons:
    label: music lessons
    names: music theory, music school, abrsm, read music
    jobs:
        - $teach, grade, take up, chords, how to play, get better, start, to play, playing, play, back into,
          practise, practice + $instrument, music, sing, voice, vocal, instrument
    hints: piano, guitar, singing, violin, drums, ukulele, chords
    kinds: $instrument, sing/voice/vocal
    taught: true
dance:
    label: dance lessons
    names: ballet, salsa, ballroom, tango, zumba, choreography, choreographer, choreograph, first dance, tap
        dance, street dance, dance school, dance studio, waltz, lindy hop, bachata
    jobs:
        - $teach + dance
    hints: dance
    taught: true
drama:
    label: drama lessons
    names: drama, improv, lamda, stage school, audition
    jobs:
        - $teach + acting, theatre, theater
    taught: true
art-classes:
    label: art classes
    names: life drawing, art school, arts and crafts
    jobs:
        - $teach, workshop + art, draw, paint, watercolour, watercolor, sketch, craft, printmaking
    taught: true
cookery-classes:
    label: cookery classes
    names: cookery, cooking school, knife skills
    jobs:
        - $teach + cook, bake, pasta, sushi, culinary
    taught: true
swimming:
    label: swimming lessons
    names: front crawl, water confidence, breaststroke
    jobs:
        - $teach + swim
    hints: swim
    taught: true
martial-arts:
    label: martial arts
    names: martial arts, karate, judo, taekwondo, jiu jitsu, bjj, kickboxing, boxing, muay thai, kung fu, self
        defence, self defense, krav maga, tai chi
    taught: true
sports-coaching:
    label: sports coaching
    names: golf swing, my backhand, riding school
    jobs:
        - $teach, improve, camp + tennis, golf, football, soccer, cricket, rugby, basketball, baseball,
          netball, badminton, squash, padel, pickleball, climbing, surf, sail, ski, skate, kayak, paddleboard,
          riding, horse riding, archery, scuba, fencing, chess, sports, gymnastics
    kinds: tennis/backhand, golf, football/soccer, cricket, rugby, basketball, baseball, netball, badminton,
        squash, padel, pickleball, climbing, surf, sail, ski, skate, kayak/paddleboard, riding, archery,
        scuba, fencing, chess, gymnastics
    taught: true
childcare:
    label: childcare
    names: childcare, child care, childminder, childminding, child minder, babysit, babysitter, baby sitter,
        nanny, au pair, creche, after school club, after school care, holiday club, school run, school pick
        up, school pickup, preschool, playgroup, wraparound care, kindergarten, pre k, pre school
    jobs:
        - look after, looking after, looked after, mind, watch, care, sit, sitter, pick up, collect, keep an
          eye, daycare, to have, entertain, take + $child
    hints: daycare, day care, nursery, sitter, little one, kids, childminders, nursery run, playdate
    cues:
        kids, school, half term, holidays, bedtime, nap, evening, while i work, after school, inset, occupied,
        toddler
dog-walking:
    label: dog walking
    names: walkies, dogwalker, dogwalking
    jobs:
        - walk, walker, exercise, take out, taken out, taking out, let out, out, stroll, round the park, to
          the park, round the block, around the block, for a run + $dog, pet
    hints: group walks, solo walks, my dog, dog walks, my pup, my puppy
    cues: dog, lunchtime, midday, park, lead, leash, run, energy, legs, wee
pet-sitting:
    label: pet sitting
    names:
        kennel, cattery, petsitter, petsitting, dogsitter, dogsitting, catsitter, home boarding, have my dog,
        have my cat, take my dog in
    jobs:
        - sit, sitter, board, feed, fed, look after, looking after, looked after, mind, watch, daycare, day
          care, care, visits, pop in, check on, drop in, stay, away + $dog, $pet
    cues: holiday, vacation, away, overnight, trip, weekend, to have, litter, company
pet-grooming:
    label: pet grooming
    names: groomer, hand stripping, deshedding
    jobs:
        - groom, groomer, wash, bath, bathe, clip, trim, haircut, matted, shampoo, nails, claws, fur, coat,
          shaggy, scruffy, cut + $dog, $pet
    hints: grooming
dog-training:
    label: dog training
    names: obedience, behaviourist, behaviorist, recall training, loose lead
    jobs:
        - train, trainer, class, behaviour, behavior, pull, bark, recall, bite, chew, jumping, reactive,
          socialise, socialisation, manners, agility, teach, behave + $dog, pet
    taught: true
vet:
    label: veterinary care
    names: a vet, vets, veterinary, veterinarian, neuter, spay, microchip, worming, vet nurse
    jobs:
        - vaccinate, vaccine, jabs, booster, check up, checkup, sick, poorly, limping, health check + $dog,
          $pet
    hints: vet
horses:
    label: horse care
    names: farrier, farriery, livery yard, mucking out, stabling, horseshoeing, hoof, hooves
    jobs:
        - shoe, shod, clip, groom, board, look after, exercise, care, livery, train + horse, pony, equine
    kinds: farrier/farriery/shoe/shod/horseshoeing/hoof/hooves, livery/stabling/board/mucking
