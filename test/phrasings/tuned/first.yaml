# Model-labelled. The vocabulary has been corrected against this batch.
- offer: I'll keep your books straight and file the VAT each quarter
  want:
      - Somebody who can make sense of a year of receipts
      - Get me set up on Xero
      - My books are six months behind
      - help getting my figures ready for the taxman
- offer: Leaks, taps, toilets and all small plumbing jobs
  want:
      - The staff loo won't stop running
      - water coming out from under the kitchen sink
      - A new outside tap at the back of the florist's
      - Dishwasher plumbed in at the deli
- offer: Qualified sparky, no job too small
  want:
      - Two more plug sockets behind the counter
      - The lights keep flickering in my studio
      - power keeps tripping when the kettle is on
      - Someone to wire in our new oven
- offer: Portrait and product shoots, edited and delivered within a week
  want:
      - Decent pictures of my candles for Etsy
      - new headshots for the law firm's website
      - Someone with a good camera for our opening night
      - Photos of our dishes for the delivery apps
- offer: I build simple sites for small firms
  want:
      - A one-page website for my dog walking business
      - our site looks like it's from 2005
      - WordPress keeps breaking, need a hand
      - Get my barbershop online with a booking page
- offer: Logos and brand identities
  want:
      - A fresh look for our packaging
      - someone to design a menu for the pizzeria
      - Logo for a new gardening round
      - business cards designed
- offer: Weekly office and shop cleans
  want:
      - Somebody to mop and hoover after closing
      - a deep clean of the salon before we reopen
      - Cleaner for my photography studio, two hours a week
      - Keep our holiday flat spotless between guests
- offer: Streak-free windows, inside and out
  want:
      - Shopfront glass washed once a fortnight
      - Our windows are filthy
      - window cleaner for the bakery
- offer: Lawns mown, hedges cut, borders weeded
  want:
      - The beer garden is a jungle
      - someone to cut the grass while I'm away
      - Tidy up the planters outside the shop
      - Yard cleanup before the fall
- offer: Deep tissue or relaxing massage, one hour
  want:
      - My shoulders are in knots from cutting hair all day
      - a good back rub
      - Chair massages for the team on a Friday
- offer: Cut, colour and blow-dry at my salon
  want:
      - My roots need doing
      - A trim every six weeks
      - Hair done for my sister's wedding
- offer: I run Instagram and Facebook pages for local shops
  want:
      - Someone to post for us a few times a week
      - grow my TikTok following
      - Help with socials for my cake business
      - I've no idea what to put on Insta
- offer: Words for websites, brochures and blogs
  want:
      - Rewrite our About page so it sounds human
      - product descriptions for 40 items
      - Somebody to write a monthly article
- offer: Contract reviews and general legal advice
  want:
      - Can someone read my new lease before I sign
      - T&Cs for my online shop
      - A solicitor's letter to a supplier
- offer: Interior and exterior painting, tidy and quick
  want:
      - The waiting room needs a lick of paint
      - Someone to hang wallpaper in the hall
      - Repaint our shopfront in dark green
      - two coats on the back wall and ceiling
- offer: Bespoke joinery and woodwork
  want:
      - A counter built for my coffee shop
      - alcove shelving in oak
      - The back door sticks and needs planing
- offer: Man with a Luton van, weekends
  want:
      - Shift a sofa across town
      - Help moving our stock to the new unit
      - We're relocating the office in March
- offer: Daily dog walks, solo or in a small pack
  want:
      - Somebody to take Bruno, my spaniel, out at lunchtime
      - walkies for a lively puppy while I work
      - My dog needs exercise on market days
- offer: Celebration cakes baked to order
  want:
      - A birthday cake for the shop's tenth
      - 50 cupcakes with our logo on
      - Something sweet for a launch party, like brownies
- offer: Buffets and working lunches for up to 60
  want:
      - Feed 25 people at our open day
      - Nibbles for a gallery opening
      - food for the staff Christmas do
- offer: Laptop and PC repairs, virus removal
  want:
      - My computer takes ten minutes to start
      - The office printer won't talk to anything
      - Someone techy to move our email over
      - spilt tea on my MacBook
- offer: Servicing and repairs on cars and vans
  want:
      - The van is making a horrible noise
      - Brakes looked at before the MOT
      - oil change on my truck
- offer: One-to-one PT sessions in the park
  want:
      - Get me fit before the summer
      - Someone to show me how to lift weights safely
      - a workout plan I'll stick to
- offer: Gentle yoga, private or for your team
  want:
      - A lunchtime stretch class for the office
      - beginners vinyasa
- offer: Spanish conversation classes with a native speaker
  want:
      - Brush up my Spanish before a buying trip
      - I'd love to learn Spanish
- offer: French to English translation
  want:
      - Our menu put into French
      - translate a supplier contract from French
- offer: Guitar lessons for any age
  want:
      - Always wanted to play the guitar
      - Teach my son a few chords
- offer: Maths tuition up to A level
  want:
      - My daughter is struggling with algebra
      - GCSE maths help
- offer: Seasonal bouquets and shop displays from my flower studio
  want:
      - Fresh flowers for reception each Monday
      - A wreath for the door of the pub
- offer: Hems, zips and alterations
  want:
      - Trousers taken up
      - Someone to mend our aprons
      - my suit no longer fits
- offer: Short promo films, shot and edited
  want:
      - A 60 second video about my joinery workshop
      - Somebody to film our event
      - cut my footage into something watchable
- offer: Flyers, posters and business cards printed
  want:
      - 500 leaflets run off
      - Printing for our new menus
- offer: Hand-painted shop signs and A-boards
  want:
      - Our name above the door
      - A new sign for the butcher's
      - Lettering on the van
- offer: Bike servicing and puncture repairs
  want:
      - The gears on my cargo bike keep slipping
      - bicycle tune-up
- offer: Evening babysitting, DBS checked
  want:
      - Someone to watch the kids on Saturday mornings
      - Childcare in the school holidays
- offer: Get your business to the top of Google
  want:
      - Nobody can find us when they search
      - SEO for my plumbing website
- offer: null
  want:
      - Book a table for six
      - Piano lessons for my daughter
      - German conversation practice
      - A chimney sweep
      - My cat fed while I'm on holiday
      - Someone to groom my poodle
      - Tattoo cover-up
      - Roof tiles replaced after the storm
      - Locks changed at the hair salon
      - Mice in the bakery storeroom
      - Carpets steam cleaned
      - Car washed and waxed
      - A DJ for the yoga studio's birthday
      - Insurance for my cleaning company
      - Knives sharpened for the catering kitchen
      - Photography lessons
      - Tap dancing lessons
      - A cracked window replaced
      - Tarot reading at our summer fair
      - Kiln space for a few pots
      - Yoga mats, twenty or so
      - Chemistry tutor
      - Eye test and new glasses
      - Nails done before a wedding
      - Somewhere to store my gardening tools
      - My guitar restrung
      - An ice sculpture for my flower shop
      - Chandelier cleaning
      - Driving lessons
      - Espresso machine serviced
      - A mortgage for a self-employed painter
      - Open to offers, anything useful
      - Scaffolding so we can paint the front
      - Teeth whitening
      - Cracked iPhone screen
      - A magician for the kids' party
      - Boots resoled
      - First aid course for my electricians
      - Second-hand books for the café shelves
      - Dog training for a barking terrier
