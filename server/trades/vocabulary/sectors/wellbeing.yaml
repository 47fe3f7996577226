hairdressing:
    label: hairdressing
    names: hairdresser, hairdressing, hair stylist, hairstylist, hair salon, haircut, hairstyle, hairdo, blow
        dry, blowdry, blowout, balayage, cut and colour, cut and color, colourist, colorist, perm, updo, hair
        extensions, braids, braiding, cornrows, keratin, locs, dreadlocks, wig, bridal hair, wedding hair,
        hair and makeup, fresh cut, my greys, my grays, grey roots, new hairstyle, cut and style, cut and
        finish, wash and cut, hair and make up
    jobs:
        - cut, trim, colour, color, dye, style, restyle, do, done, doing, bleach, curl, straighten, touch up,
          touched up, touching up, tidy, chop + hair, roots, fringe, bangs, highlights, split ends
    hints: hair, highlights, a trim, stylist, cuts, my roots, a cut, foils, fringe, bangs, lowlights, ombre,
        split ends, a bob, restyle, tint, toner, curls, a colour, a color, new do, extensions, new style, a
        restyle
    cues: grey, gray, greys, blonde, curls, curly, colour, color, cut, trim, layers, bob, locks, tint, mop,
        style, ends
    covers: barbering
barbering:
    label: barbering
    names: barber, barbershop, beard, skin fade, wet shave, hot towel, short back and sides, buzz cut, men
        grooming, clipper cut, beard trim
    jobs:
        - men, mens, gents, gentlemen, boys + haircut, cut, hair
    hints: shave, fades, a fade
    covers: hairdressing
nails:
    label: nail care
    names:
        manicure, manicurist, pedicure, mani, pedi, nails, nail art, nail tech, nail technician, nail salon,
        nail bar, nail extensions, shellac, gel polish, acrylics, biab, gels, infills
    hints: nail, cuticles, french tips, my toes
beauty:
    label: beauty treatments
    names: beautician, beauty therapist, beauty therapy, beauty treatment, beauty salon, beauty parlor, beauty
        parlour, esthetician, aesthetician, cosmetologist, cosmetology, facial, skincare, skin care, skin
        treatment, microdermabrasion, dermaplaning, microneedling, chemical peel, spray tan, tanning, fake
        tan, day spa, spa day
    hints: beauty, pamper, my skin, spa, tan, acne
    covers: hair-removal, brows-and-lashes
hair-removal:
    label: waxing and hair removal
    names: waxing, hair removal, electrolysis, sugaring
    jobs:
        - wax + leg, bikini, back, chest, underarm, brazilian, lip
    hints: wax
brows-and-lashes:
    label: brow and lash treatments
    names: brow, eyebrow, lash, eyelash, microblading, lash extensions, lash lift, threading
make-up:
    label: make-up
    names:
        makeup, make up artist, mua, bridal make up, wedding make up, my make up, hair and make up, hair and
        makeup, make up done, occasion make up
    hints: make up, glam
    taught: true
tattoos:
    label: tattoos and piercing
    names: tattoo, tattooist, tattoo artist, tattoo design, piercing, pierced, piercer, henna, mehndi
    kinds: tattoo/tattooist, piercing/pierced/piercer, henna/mehndi
styling:
    label: personal styling
    names: personal stylist, personal styling, personal shopper, personal shopping, image consultant, colour
        analysis, color analysis, wardrobe edit, what to wear, fashion stylist
massage:
    label: massage
    names:
        massage, masseuse, masseur, massage therapy, massage therapist, deep tissue, hot stone, shiatsu, back
        rub, shoulder rub, aromatherapy, lymphatic drainage, myofascial, soft tissue, rub down
    jobs:
        - knot, tight, tense, tension, stiff, ache, achy, sore, loosen, rub, knead, unknot, work on, ease,
          soothe, relax, pummel, tired, relaxing treatment + shoulder, neck, my back, muscles, calves,
          hamstrings, legs, lower back
    hints: knots, sore back, aching back, stiff back, bad back, unknot, aches, sore muscles, a rub, pummel
    cues: relax, unwind, stiff, aches, knots, back, shoulders, muscles, tension, stress, oils, body, pamper,
        weary, tired, on my feet
physiotherapy:
    label: physiotherapy
    names: physio, physiotherapy, physiotherapist, physical therapy, physical therapist, sports injury, sports
        therapy, sports therapist, rehab, rehabilitation, sciatica, frozen shoulder, tennis elbow, sprain,
        rsi, tendonitis, occupational therapy, occupational therapist, done my back, put my back out, threw my
        back out, slipped disc, trapped nerve, pinched nerve, plantar fasciitis, back treatment
    jobs:
        - pain, injury, injured, hurt, bad, dodgy, pulled, twisted, strain, torn, treat, recover, killing,
          assess, tweaked, exercises + back, knee, shoulder, neck, hip, ankle, wrist, elbow, muscle,
          hamstring, joint, achilles
    hints: injury, knee, posture, my back, my shoulder, my hip, my ankle, whiplash, arthritis
    cues: back, lifting, pain, slipped disc, disc, nerve, mobility, limp, elbow, operation, surgery, twinge,
        spine, niggle
    covers: osteopathy
osteopathy:
    label: osteopathy and chiropractic
    names:
        osteopath, osteopathy, chiropractor, chiropractic, chiro, spinal adjustment, spinal manipulation, back
        cracked, back adjusted
    covers: physiotherapy
complementary-therapy:
    label: complementary therapies
    names:
        acupuncture, acupuncturist, dry needling, cupping, reflexology, reflexologist, reiki, energy healing,
        sound bath, homeopathy, homeopath, herbalist, herbal medicine, naturopath, holistic therapy,
        hypnotherapy, hypnotherapist, hypnosis, chinese medicine
    kinds: acupuncture/acupuncturist/needling/cupping/chinese medicine, reflexology/reflexologist,
        reiki/healing/sound bath, homeopathy/homeopath, herbalist/herbal/naturopath,
        hypnotherapy/hypnotherapist/hypnosis
personal-training:
    label: fitness training
    names: personal trainer, personal training, pt, fitness, workout, bootcamp, boot camp, strength training,
        strength and conditioning, strength coach, weight training, weightlifting, hiit, crossfit, kettlebell,
        get fit, getting fit, get fitter, keep fit, get me fit, in shape, into shape, gym membership, gym
        session, gym pass, circuit training, running coach, couch to 5k, lift weights, lifting weights, build
        muscle, get stronger, tone up, spin class, build strength, exercise class, exercise plan, aerobics,
        more exercise, some exercise, exercise routine, exercising, to exercise, exercise programme, exercise
        program, lose a stone, losing weight, shed a few pounds, lose a few pounds, start running
    jobs:
        - train, coach, prepare, plan + marathon, 10k, 5k, triathlon, gym
    hints:
        gym, trainer, lose weight, weight loss, cardio, weights, strength, unfit, fitter, sweat, squats, abs,
        six pack, stamina, training, deadlift, press ups, push ups, me exercise, get moving, work out with,
        more active, lifting
    cues: fit, fitter, stronger, weight, stone, pounds, stamina, motivate, sweat, run, muscle, routine, shape,
        belly, train, active, push me, shed, exercise
    taught: true
yoga:
    label: yoga
    names: yoga, vinyasa, hatha, ashtanga, yin, yogi, sun salutation, downward dog, kundalini
    hints: stretch, flexibility
    cues: stretch, flexible, bendy, breathing, poses, calm, flow, touch my toes, supple, class
    taught: true
pilates:
    label: Pilates
    names: pilates, reformer, barre
    hints: core strength
    taught: true
meditation:
    label: meditation
    names: meditate, mindfulness, breathwork, stress management, breathing exercises
    taught: true
nutrition:
    label: nutrition advice
    names:
        nutrition, nutritionist, dietitian, dietician, meal plan, eating plan, diet, dietary advice, healthy
        eating, gut health, what to eat, eating habits, nutritional therapist, nutritional therapy, what i
        eat, junk food, food diary, macros coaching, weight management, food intolerance
    jobs:
        - eat + better, healthy, healthier, healthily, properly, well, advice, less, junk, right, cleaner,
          energy
    hints: lose weight, weight loss, slimming
    taught: true
counselling:
    label: counselling
    names:
        counselling, counseling, counsellor, counselor, psychotherapy, psychotherapist, psychologist, talking
        therapy, talk therapy, cbt, mental health, bereavement, couples therapy
    hints: therapist, therapy, anxiety, depression, grief, burnout, stress, someone to talk to
    cues: talk, listen, feelings, overwhelmed, anxious, cope, coping, low, worried, hard year, divorce,
        stressed, confidential, panic
    taught: true
life-coaching:
    label: life coaching
    names: life coach, confidence coach, mindset, accountability, personal development, goal setting, wellness
        coach, wellbeing coach
    hints: coaching, a coach
    taught: true
foot-care:
    label: foot care
    names: podiatrist, podiatry, chiropodist, chiropody, foot care, foot health, verruca, bunion, ingrown,
        ingrowing, orthotics, corns, toenail, callus
dentistry:
    label: dental care
    names: dentist, dentistry, dental, hygienist, orthodontist, toothache, denture, scale and polish
    jobs:
        - clean, whiten, check, filling, chipped, straighten + teeth, tooth
    hints: teeth, tooth
eye-care:
    label: eye care
    names: optician, optometrist, optometry, eye test, eye exam, sight test, contact lenses, spectacles,
        eyeglasses, new glasses, eyes tested, reading glasses, eyes checked
hearing:
    label: hearing care
    names: audiologist, audiology, hearing test, hearing aid, ear wax, earwax, microsuction
speech-therapy:
    label: speech therapy
    names: speech therapy, speech therapist, speech and language, speech pathologist, stammer, stutter, lisp
birth-support:
    label: birth and baby support
    names:
        doula, midwife, midwives, hypnobirthing, antenatal class, lactation, breastfeeding, sleep consultant,
        childbirth
    taught: true
home-care:
    label: care at home
    names: carer, caregiver, home care, home help, elder care, eldercare, senior care, respite, companionship,
        home health
    jobs:
        - care, look after, looking after, sit with, check on, check in on, visit, company, companion +
          elderly, mum, mom, mother, dad, father, gran, grandma, older people, seniors, parent
