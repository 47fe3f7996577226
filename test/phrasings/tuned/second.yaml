# Model-labelled. The vocabulary has been corrected against this batch.
- offer: Self-assessment returns and small company accounts
  want:
      - Get my taxes filed before the deadline
      - Somebody to tell me what I can claim as expenses
      - end of year accounts for a limited company
      - An accountant who understands hairdressers
- offer: Boiler servicing and central heating repairs
  want:
      - The shop is freezing and the radiators do nothing
      - Annual gas check for the flat above
      - furnace tune-up before winter
- offer: Emergency plumber, 20 years in the trade
  want:
      - Backwash basin at the salon drains really slowly
      - A pipe has burst in the cellar
      - toilet in the café keeps blocking
      - swap an old faucet for a mixer
- offer: Rewires, lighting and fuse boards
  want:
      - Half the sockets in the workshop are dead
      - Spotlights put up over the display
      - electrical safety certificate for the landlord
- offer: Slate, tile and flat roofs repaired
  want:
      - We get a drip through the ceiling whenever it rains
      - A few slates came off in the wind
      - patch up the shed roof
- offer: Skimming and plaster repairs
  want:
      - Walls made smooth after we stripped the paper
      - Fill a big crack in the ceiling
      - drywall patched
- offer: General handyman, own tools
  want:
      - A few bits and bobs fixed around the shop
      - Hang a heavy mirror in the salon
      - Someone to build two flat-pack desks
      - TV mounted on the waiting room wall
- offer: Professional photographer, half-day session
  want:
      - I need a new LinkedIn picture
      - Shots of the holiday cottage for the listing
      - Somebody to snap our jewellery on a white background
      - team portraits
- offer: Websites designed, built and looked after
  want:
      - I still don't have a website
      - Move my site off Wix
      - Make our web page work on phones
      - a simple site for my bookkeeping practice
- offer: Graphic designer, print and digital
  want:
      - Labels for my jam jars designed
      - A poster for our quiz night
      - Tidy up our tired old logo
      - rebrand for a plumbing company
- offer: Social media management for a month
  want:
      - Someone to keep our Facebook ticking over
      - Reels and stories for my nail studio
      - More followers please
- offer: Mailchimp set-up and monthly newsletters
  want:
      - A regular email to go out to our customers
      - Build up a mailing list
- offer: Virtual assistant, five hours a week
  want:
      - Somebody to stay on top of my inbox
      - Help with the paperwork mountain
      - book appointments and send reminders for me
      - Type up my handwritten notes
- offer: HR support for small employers
  want:
      - One of my staff keeps turning up late and I need advice
      - An employee handbook
      - Contracts for two new part-time staff
- offer: Pest control for homes and businesses
  want:
      - We've seen a mouse in the kitchen
      - Wasps' nest above the door
      - pigeons nesting on our sign
- offer: Licensed waste carrier, junk taken away
  want:
      - Clear out the old fittings from the basement
      - A van load of rubble to go
      - Cardboard collected every week
- offer: Local courier runs, same day
  want:
      - Drop our veg boxes round the village on Thursdays
      - Somebody to deliver bouquets on Valentine's Day
      - parcels taken to the depot
- offer: Manicures, pedicures and gel
  want:
      - Get my nails done once a month
      - A set of acrylics
- offer: Traditional barber
  want:
      - Beard tidied up
      - Short back and sides every three weeks
      - a haircut
- offer: Physiotherapy sessions
  want:
      - I've done my back in lifting stock
      - Help with a frozen shoulder
      - exercises for a dodgy knee
- offer: Registered dietitian, personal eating plans
  want:
      - I want to eat better on long shifts
      - Advice on what to eat with diabetes
- offer: Dog grooming, all breeds
  want:
      - Our cockapoo is badly matted
      - A bath and clip for the shop dog
      - dog's nails trimmed
- offer: Cat and small pet visits while you travel
  want:
      - Feed the cat for a week in August
      - Someone to have our dog while we're at a trade show
- offer: Piano teacher, beginners welcome
  want:
      - Keyboard lessons for my eight-year-old
      - get back into playing piano
- offer: Freshly roasted beans, 2 kg a month
  want:
      - Good coffee for our waiting clients
      - A barista for our open morning
- offer: Real bread, baked daily
  want:
      - Rolls for our sandwich bar
      - A couple of loaves a week
- offer: Mobile disco for any occasion
  want:
      - Someone on the decks for the staff party
      - DJ for a 40th
- offer: Mobile car valeting
  want:
      - The work van is disgusting inside, needs a proper clean
      - Detail my truck before I sell it
- offer: 24-hour locksmith
  want:
      - New locks after a break-in
      - Spare keys for the staff
      - The back door won't lock
- offer: Upholstery and re-covering
  want:
      - Six dining chairs need new fabric
      - The leather on my barber's chair is split
- offer: Phone and tablet repairs while you wait
  want:
      - My iPad won't charge
      - smashed my screen again
- offer: Bright meeting room, free on weekdays
  want:
      - Somewhere quiet to interview candidates
      - A space to hold my knitting class
- offer: Illustration in ink and watercolour
  want:
      - Pictures for my children's book
      - A sketch of our shopfront for bags and cards
- offer: Tree surgeon with chipper
  want:
      - A dead ash needs to come down
      - Cut back the branches over our yard
- offer: Washing machine and oven repairs
  want:
      - The salon's tumble dryer has given up
      - Our dishwasher is leaking
- offer: Stained glass panels made and restored
  want:
      - A stained glass window for the tea room
- offer: Falconry displays and hawk walks
  want:
      - A falconry show for our farm open day
- offer: Tennis and squash rackets restrung
  want:
      - Restring my badminton racket
- offer: null
  want:
      - A plumber's van signwritten
      - Violin lessons
      - Someone to walk my greyhound
      - Massage for a tired electrician
      - Lawn cut every two weeks
      - Windows cleaned at the accountants' office
      - Wedding cake, three tiers
      - Italian lessons
      - Flowers for the barber shop counter
      - My will drawn up
      - Piano tuned
      - Clutch replaced on my van
      - Yoga for the web team
      - Watch battery replaced
      - Swimming lessons for twins
      - A bouncy castle
      - Curtains made for the meeting room
      - Solar panels on the bakery roof
      - Reiki or reflexology
      - Horse shod
      - Someone to book my flights
      - Borrow a laptop for a week
      - Logs for the wood burner
      - Rent a chair in a salon
      - A family tree researched
      - Coffee table restored
      - Trousers shortened
      - A photo booth for the party
      - Tell me what you've got
      - Lifeguard for a pool party
      - Keynote speaker for our conference
      - Fish tank maintained
      - Bike brakes adjusted
      - Ear piercing
      - Stock take at the hardware shop
