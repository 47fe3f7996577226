# Model-labelled. Never correct the vocabulary against this batch: move it to tuned/ and write a new one first.
- offer: Accounts, VAT and tax returns done for you
  want:
      - A bookkeeper for a couple of hours each month
      - Help catching up on last year's books
      - Somebody to file my business taxes
      - Get my invoices and expenses in order
      - Show me whether I'm actually making a profit
- offer: All kinds of plumbing, no call-out fee
  want:
      - A constantly running toilet fixed
      - The basin in my treatment room leaks
      - Someone to install a hand sink in the van
      - Low water pressure upstairs
- offer: Electrician, happy to do small jobs
  want:
      - A light switch that buzzes replaced
      - More sockets for the hair dryers
      - Someone to check the fuse box
      - Pendant lights hung over the bar
- offer: Commercial and portrait photography
  want:
      - Photographs of our rooms for the brochure
      - A decent headshot for LinkedIn
      - Someone to shoot our new autumn range
      - Pictures of the team at work
- offer: Web design for local businesses
  want:
      - Build a small website for my nail salon
      - Our site needs a refresh
      - A landing page for a new course
      - Add a gallery to my Squarespace site
- offer: Graphic design, logos and brand kits
  want:
      - A logo and business card for my plumbing firm
      - Someone to design our Christmas poster
      - New branding for the café
- offer: House and office cleaning, three hours
  want:
      - Shop floor and toilets cleaned weekly
      - A spring clean of our premises
      - Help keeping the house clean while I work
- offer: Garden care and tidy-ups
  want:
      - Grass cutting over the summer
      - Someone to prune our shrubs and weed
      - Make the courtyard garden presentable
- offer: Remedial and relaxation massage
  want:
      - A back and shoulder massage
      - Relief for tight muscles
- offer: Cuts, colour and styling by a senior hairdresser
  want:
      - A regular haircut for me and my son
      - Balayage or highlights
- offer: Social media strategy and posting
  want:
      - Somebody to run the shop's Instagram
      - Help getting our Facebook page noticed
      - A month of posts planned out
- offer: Copywriting for sites, emails and ads
  want:
      - Help writing our About Us page
      - A writer to make my brochure less dull
      - Blog content about gardening
- offer: Legal help with contracts and disputes
  want:
      - An attorney to review an agreement
      - Draft a simple contract for my clients
- offer: Professional painter and decorator
  want:
      - The salon walls painted white
      - Redecorate a small office
      - Touch up the exterior paintwork
- offer: Carpentry and cabinet making
  want:
      - Display shelves made for the shop
      - A woodworker to build a market stand
      - Kitchen cupboard doors replaced
- offer: Man and van
  want:
      - Help moving house next month
      - Pick up a fridge and bring it to the café
- offer: Professional dog walking
  want:
      - Walk my terrier while I'm at the market
      - Someone to let the dog out at noon
- offer: Birthday, wedding and celebration cakes
  want:
      - Cupcakes for a staff party
      - A vegan cake for our fifth birthday
- offer: Catering for up to fifty guests
  want:
      - Finger food for a networking evening
      - Hot lunch for a one-day course
- offer: Computer repairs and set-up
  want:
      - Somebody to fix my slow laptop
      - IT help moving to Microsoft 365
      - The shop computer won't boot
- offer: Vehicle servicing and repairs
  want:
      - A mechanic to look at my van
      - Front brakes done on my car
- offer: Personal training sessions
  want:
      - A trainer to get me back in the gym
      - Help building strength and fitness
- offer: Floristry for homes, shops and events
  want:
      - A weekly arrangement for our reception desk
      - Wedding flowers on a budget
- offer: Videography for small brands
  want:
      - A short video introducing our business
      - Edit some footage for YouTube
- offer: Tailoring and garment repairs
  want:
      - Suit trousers shortened
      - Patch and mend our work overalls
- offer: Piano lessons
  want:
      - Teach my daughter the piano
- offer: Experienced nanny with spare days
  want:
      - Childcare for two afternoons a week
      - Someone to watch my toddler during classes
- offer: Signs made and fitted
  want:
      - A new fascia sign for the shop
      - Van graphics with our name and number
- offer: Printing of leaflets, cards and posters
  want:
      - Business cards printed
      - A few hundred flyers for a launch
- offer: Search engine optimisation
  want:
      - Help us rank higher on Google
- offer: Locksmith services
  want:
      - Change the lock on the shop door
- offer: German translation
  want:
      - Product labels translated into German
- offer: null
  want:
      - Cello lessons
      - Windows washed inside and out
      - Pilates class for the staff
      - A roofer to find a leak
      - Dog groomer for a Westie
      - Rat problem behind the restaurant
      - Facial and eyebrow shape
      - Learn Portuguese
      - Bike repaired before Monday
      - A band for our street party
      - Office space one day a week
      - Bathroom tiled
      - Rubbish taken away
      - Nutrition advice
      - Dishwasher repair at the café
      - Picture framing for my photographs
      - Chairs reupholstered for the hair salon
      - Mortgage advice
      - Sourdough for our brunch menu
      - Driving practice before my test
      - Tennis lessons
      - Ironing done each week
      - A new fence for the garden
      - Custom jewellery for a gift
      - Chiropodist for my feet
      - Archery taster for the team
      - Eggs from someone's hens
      - A caravan for a weekend
      - Open to any interesting swap
      - Beehives for our roof
      - Phone battery replaced
      - Bagpiper for Burns Night
      - Pond dug and lined
      - Candles for the gift shop
      - Someone to house-sit in June
      - Tickets to the football
      - Welding on a trailer
      - Hypnotherapy to stop smoking
      - Wooden pallets wanted
      - Singing teacher
