# Model-labelled. The vocabulary has been corrected against this batch.
- offer: Bookkeeping, payroll and tax returns for sole traders
  want:
      - Could someone take the quarterly VAT off my hands
      - I have a carrier bag of invoices that needs entering
      - Wages run for three staff
      - Help doing my first tax return as a dog groomer
- offer: Plumbing and heating, from drips to new boilers
  want:
      - There's a puddle under the hand basin every morning
      - Radiator in the treatment room never gets warm
      - Need a second sink putting in
      - clogged toilet
- offer: Domestic and commercial electrical work
  want:
      - Swap our strip lights for LEDs
      - The breaker goes every time we use the dryer
      - Get our kit PAT tested
- offer: Painter and decorator, two days of my time
  want:
      - Freshen up the walls in my yoga studio
      - Woodwork sanded and glossed
      - The outside of the shop is peeling badly
- offer: Carpentry, from shelves to shop counters
  want:
      - Bench seating along one wall of the café
      - A cupboard made to fit under the stairs
      - repair a rotten window sill
- offer: Garden maintenance by the hour
  want:
      - Keep the front lawn and beds looking neat
      - Prune the roses and cut back the ivy
      - somebody with a mower
- offer: Reliable cleaner for homes and workplaces
  want:
      - Give the flat above the shop a going over
      - Two hours of dusting and vacuuming a week
      - Our staff kitchen needs a good scrub
- offer: Headshots, products and interiors photographed
  want:
      - Updated staff pics for the About page
      - Someone to photograph my paintings for prints
      - Lovely images of my bouquets
      - before and after shots of our landscaping work
- offer: Web developer, WordPress and Shopify
  want:
      - A basic site with my prices and a contact form
      - Let customers order from our website
      - Web presence for a new physio clinic
- offer: Logo, leaflet and packaging design
  want:
      - Something better than the logo I made in Word
      - Make our price list look professional
      - Artwork for a beer can
- offer: Copywriter, happy to write or rewrite anything
  want:
      - Punchy text for a flyer
      - Help telling our story on the website
      - A bio that doesn't make me cringe
- offer: I'll manage your social media accounts
  want:
      - Get our Instagram going again
      - captions and hashtags for a month of posts
      - Show me how to do TikTok for my bakery
- offer: Videographer with drone
  want:
      - A walk-through video of our gym
      - Customer testimonials filmed
      - Aerial shots of the campsite
- offer: Solicitor, an hour of advice
  want:
      - Check the small print on a franchise deal
      - My landlord wants to double the rent, what are my rights
      - Draw up a partnership agreement
- offer: Hairdresser, cuts and colour
  want:
      - Half a head of foils
      - My fringe is in my eyes
      - A blow-dry before an awards do
- offer: Sports and Swedish massage
  want:
      - An hour to unknot my back
      - Something for my aching legs after standing all day
- offer: Personal trainer, eight sessions
  want:
      - Kick me into shape for a half marathon
      - Help getting stronger
- offer: Reformer and mat Pilates
  want:
      - Pilates for my posture
- offer: Dog walker, insured and first-aid trained
  want:
      - Midday walk for an elderly labrador
      - Take the dogs out when I'm on long shifts
- offer: Cakes and bakes for any occasion
  want:
      - A retirement cake for our mechanic
      - Biscuits with our branding for a trade show
- offer: Outside catering, hot or cold
  want:
      - Lunch laid on for 15 at a workshop
      - Barbecue for the summer party
- offer: Florist, arrangements for counters and tables
  want:
      - A weekly bunch for the front desk
      - Bridal bouquet and buttonholes
- offer: Small removals with a long-wheelbase van
  want:
      - Get two filing cabinets from my house to the office
      - Transport for my market stall each Saturday
- offer: Mobile mechanic
  want:
      - The car's due a service
      - New battery and wipers for the delivery van
- offer: On-site tech support
  want:
      - Outlook has stopped sending
      - Get the new laptops ready for staff
      - Our Wi-Fi keeps cutting out
- offer: Seamstress, repairs and made to measure
  want:
      - Shorten the sleeves on a blazer
      - Six linen aprons sewn for the team
- offer: Shop signage and vehicle graphics
  want:
      - Opening hours in vinyl on the door
      - Our phone number on the side of the van
- offer: Short-run printing
  want:
      - 200 A5 flyers on decent paper
      - Loyalty cards printed
- offer: Italian tutor
  want:
      - Learn enough Italian to talk to my suppliers
- offer: Registered childminder
  want:
      - Somebody to collect my daughter from school
      - Care for a one-year-old two days a week
- offer: Shop and office windows washed
  want:
      - Can't see out of the upstairs windows for dirt
- offer: Kitchen and bathroom tiler
  want:
      - A few cracked floor tiles swapped
- offer: Hats and fascinators by a trained milliner
  want:
      - A fascinator for the races
- offer: Tarot and astrology readings
  want:
      - Someone to read tarot at our Halloween night
- offer: null
  want:
      - Spanish for beginners
      - Drum lessons
      - A locksmith for the florist's back door
      - Rats behind the catering unit
      - Flat roof felted
      - Eyebrows shaped
      - Sofa reupholstered
      - Cat vaccinated
      - Someone to clip my spaniel
      - A string quartet for the garden party
      - Business insurance quote
      - Plaster the ceiling before the painter comes
      - Laptop bag repaired
      - Acupuncture for migraines
      - Desk space two days a week
      - Karate for my son
      - Engagement ring resized
      - Wine tasting for the web team
      - My bike serviced
      - A lift to the airport
      - Voice-over for our video
      - Old fridge taken to the tip
      - Help choosing a pension
      - Face painting at the fête
      - Book club recommendations
      - Fresh eggs each week
      - Dentist check-up
      - Window blinds for the salon
      - A marquee for the weekend
      - Stage a murder mystery evening
