# Model-labelled. The vocabulary has been corrected against this batch.
- offer: Three months of bookkeeping
  want:
      - Someone to sort out my accounts
      - Help tracking what comes in and what goes out
      - QuickBooks cleanup
- offer: Plumbing repairs and installations
  want:
      - Sink in the staff room is blocked
      - Fix the dripping mixer in our kitchen
      - water heater replaced
- offer: Licensed electrician for half a day
  want:
      - Add a couple of outlets in the studio
      - New light fittings put up in the shop
      - check our wiring is safe
- offer: Photo session for your business
  want:
      - Good pictures of my work for Instagram
      - A professional portrait for my profile
      - product shots for a catalogue
- offer: A five-page website
  want:
      - Someone to update our homepage
      - Help getting my business on the internet
      - online booking added to our site
- offer: Branding and graphic design
  want:
      - A new logo for my food truck
      - Somebody creative to lay out a brochure
      - design a flyer for my yoga classes
- offer: Commercial cleaning
  want:
      - Office cleaned on Friday evenings
      - Someone to keep the studio clean and tidy
      - a one-off blitz after the builders leave
- offer: Gardening and lawn care
  want:
      - Hedges trimmed at the nursery
      - Sort out the overgrown patch behind the shop
      - leaves raked and bagged
- offer: Massage therapy sessions
  want:
      - Help with a stiff neck and shoulders
      - A relaxing treatment for my sore back
- offer: Haircuts and styling
  want:
      - Highlights before my holiday
      - Get my hair cut every month
- offer: Social media content and scheduling
  want:
      - Somebody to look after our Instagram
      - Help promoting my salon on Facebook
- offer: Copywriting and blog posts
  want:
      - Wording for my new website
      - Someone who can write up our case studies
- offer: Legal consultation for small businesses
  want:
      - A lawyer to look at my client contract
      - Advice on protecting my brand name
- offer: House and shop painting
  want:
      - Two rooms decorated
      - Give our tired walls a fresh coat
- offer: Custom carpentry
  want:
      - Shelves built for my bookshop
      - Someone to make a reception desk
- offer: Moving help with my own truck
  want:
      - Haul furniture to our new premises
      - Help shifting boxes on moving day
- offer: Dog walking on weekdays
  want:
      - Someone to take my beagle round the park
      - Lunchtime walks for two dogs
- offer: Custom cakes and cupcakes
  want:
      - A cake for my daughter's birthday
      - Desserts for our opening day
- offer: Event catering
  want:
      - Food for thirty at a product launch
      - Someone to cater a team lunch
- offer: Computer repair and IT help
  want:
      - Laptop is running really slowly
      - Set up email on our own domain
      - recover files from a dead hard disk
- offer: Auto repair and servicing
  want:
      - My van needs new brake pads
      - Somebody to find out why my car stalls
- offer: Personal training
  want:
      - Help me lose weight and get in shape
      - A fitness programme I can do at home
- offer: Yoga classes
  want:
      - Some gentle stretching and breathing for the staff
- offer: Floral arrangements
  want:
      - Flowers for the restaurant tables
      - A bouquet for my wife's birthday
- offer: Video production and editing
  want:
      - A short advert for YouTube
      - Film a tutorial for my pottery course
- offer: Clothing alterations
  want:
      - Jeans hemmed
      - Fix the lining in my winter coat
- offer: Spanish translation and interpreting
  want:
      - Our brochure in Spanish
- offer: Maths and science tutoring
  want:
      - Help for my son with his physics homework
      - Exam revision for a 15-year-old
- offer: Babysitting
  want:
      - Look after my twins for an evening
- offer: SEO audit and fixes
  want:
      - More visitors to my website from search
      - Appear on Google Maps
- offer: Roofing and guttering
  want:
      - Stop the roof leaking over the storeroom
      - Gutters are full of moss
- offer: Handyman services
  want:
      - Put up some shelves and fix a door handle
      - Little jobs around the office that never get done
- offer: Admin and data entry
  want:
      - Someone to organise my files and answer emails
      - Enter 300 contacts into a list
- offer: Bicycle repairs
  want:
      - Flat tyre on my bike
- offer: Business cards and flyer printing
  want:
      - Print 100 posters for a gig
- offer: null
  want:
      - Guitar lessons for a beginner
      - Someone to clean the shop windows
      - A manicure
      - Pest control for the garden centre
      - A locksmith
      - French lessons
      - Dog grooming for my schnauzer
      - Live jazz for the cake shop's launch
      - Tile the bathroom floor
      - Financial advice about retirement
      - A sign for my photography studio
      - Phone screen fixed
      - Counselling sessions
      - Storage for my moving boxes
      - Fridge repair at the catering kitchen
      - Fresh bread each morning
      - A caricature of the team
      - Scuba lessons
      - Shoes reheeled
      - Sewing machine serviced
      - Ghost tour for visitors
      - Car seat for a toddler
      - Paint stripper
      - A window seat on the train
      - Cat sitting over Easter
      - Pottery wheel to borrow
      - Podcast intro music
      - Fire extinguishers checked
      - Taxi to the station
      - Christmas trees for the shop
