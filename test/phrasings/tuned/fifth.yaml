# Model-labelled. The vocabulary has been corrected against this batch.
- offer: Bookkeeping and year-end tax help
  want:
      - Someone to bring my books up to date
      - Help with my self-assessment
      - I need my receipts turned into proper accounts
      - Can anyone reconcile my bank account for me
- offer: Plumber with a free afternoon
  want:
      - Our toilet doesn't flush properly
      - Leaky pipe behind the washing machine
      - Replace the taps in the customer bathroom
- offer: Electrical repairs, testing and new circuits
  want:
      - The fuse blows whenever the heater is on
      - Need an outside light wired up
      - Extra power points for my sewing room
- offer: Two hours of photography with edited images
  want:
      - Somebody to take pictures at our open evening
      - Fresh headshots for the whole team
      - Nice photos of my pottery for the online shop
- offer: I design and build websites
  want:
      - A proper website for my cleaning company
      - Help fixing my WordPress theme
      - Somewhere online to show my portfolio
- offer: Logo and print design
  want:
      - I'd like a logo that looks less homemade
      - New menu boards and menus designed
      - Someone with an eye for design to do our gift cards
- offer: Regular or one-off cleaning
  want:
      - A cleaner for the clinic twice a week
      - Get the flat ready for new tenants, top to bottom
      - Floors mopped and bins emptied after we close
- offer: Gardening, mowing and hedge cutting
  want:
      - Help getting the back garden under control
      - Someone to look after the lawn at our B&B
      - Borders dug over and replanted
- offer: Hour-long massages at my clinic
  want:
      - Someone to work the tension out of my shoulders
      - A monthly massage after long days in the kitchen
- offer: Hairdressing, in the salon or at yours
  want:
      - A cut and some colour
      - Somebody to do my hair for a photoshoot
- offer: Managing your Instagram, Facebook and TikTok
  want:
      - Regular social posts for my garage
      - Help building a following online
      - Someone who understands reels
- offer: Freelance writer for web and print
  want:
      - Better descriptions of our treatments
      - A few articles for our blog
      - Somebody to write the text for my site
- offer: Small business legal advice
  want:
      - Terms and conditions written for my studio
      - Somebody to go through a commercial lease with me
- offer: Painting, decorating and wallpapering
  want:
      - Our reception area repainted
      - Somebody to paint the stairs and landing
      - Strip the old wallpaper and make good
- offer: Joiner for bespoke pieces and repairs
  want:
      - Fitted shelving for a narrow stockroom
      - A wooden bar top made
      - Rehang a sagging door
- offer: Removals and heavy lifting, van included
  want:
      - Move a workbench to my new workshop
      - Need a van and a strong pair of arms for a morning
- offer: Dog walks and drop-in visits
  want:
      - Somebody to walk our collie on Saturdays
      - A daily outing for my dog while I run the shop
- offer: Homemade cakes for parties and cafés
  want:
      - A two-tier cake for our anniversary
      - Traybakes to sell at the counter
- offer: Catering for meetings and parties
  want:
      - A cold buffet for twenty
      - Someone to do the food at my book launch
- offer: IT troubleshooting for PCs and Macs
  want:
      - My desktop keeps crashing
      - Help connecting the new printer
      - I think I've got a virus
- offer: Car and van mechanic
  want:
      - The exhaust is blowing on my van
      - A yearly service for the company car
- offer: Fitness coaching, one to one
  want:
      - Someone to make me exercise twice a week
      - Training for my first 10k
- offer: Fresh flowers, arranged and delivered
  want:
      - A floral display for the shop window
      - Posies for ten café tables
- offer: Filming and editing
  want:
      - A promotional video for my dog grooming salon
      - Someone to record and edit my talks
- offer: Sewing, mending and alterations
  want:
      - A dress let out a little
      - New zip in my work trousers
- offer: French tuition for adults
  want:
      - Practise speaking French once a week
- offer: Childminding and babysitting
  want:
      - Someone to have my little boy on Wednesday afternoons
      - An occasional sitter for date night
- offer: Signwriting and shop signs
  want:
      - The lettering on our shopfront redone
      - A pavement board that gets noticed
- offer: Window cleaning round
  want:
      - Get the shop windows gleaming once a month
- offer: Roof repairs
  want:
      - Loose tiles on the workshop roof
- offer: Digital and litho printing
  want:
      - A thousand takeaway menus printed
      - Stickers for my packaging
- offer: Nail technician
  want:
      - A pedicure before my holiday
- offer: Diary management and admin
  want:
      - A few hours a week answering enquiries and filing
- offer: null
  want:
      - Saxophone lessons
      - Yoga for my stiff gardeners
      - A wasps' nest removed from the print shop
      - Keys cut for the new cleaner
      - Plastering in the back office
      - Translation into Japanese
      - A DJ for our Christmas party
      - My cat's claws clipped
      - Physio for tennis elbow
      - Coffee beans for the design studio
      - Meeting room for a morning
      - Bicycle wheel straightened
      - A new carpet fitted
      - Skip for building waste
      - Scissors sharpened for my hair salon
      - Insurance for the catering van
      - Maths tutor for GCSE
      - CCTV for the car park
      - Antique clock cleaned and regulated
      - Someone to valet my car
      - Golf coaching
      - Firewood, a trailer load
      - Meditation class at lunchtime
      - Anything you think a baker might like
      - Wedding rings made
      - Hearing test
      - Ballroom dancing for two
      - A spare parking space
      - Tree stump removed
      - Local honey for the shelves
