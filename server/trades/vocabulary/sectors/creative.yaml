graphic-design:
    label: graphic design
    names: graphic design, graphic artist, graphics, logo, branding, rebrand, brand identity, visual identity,
        brand guidelines, brand kit, brand colours, brand colors, canva, infographic, typesetting, typography,
        indesign, desktop publishing, commercial art, wordmark, artwork for, new identity, brand refresh,
        brand look, colour palette, color palette, social media graphics, instagram templates, social media
        templates, instagram graphics
    jobs:
        - $design, fresh look, new look, look for + logo, brand, flyer, flier, leaflet, poster, menu, menus,
          brochure, business card, label, packaging, banner, stationery, price list, catalogue, catalog,
          advert, pitch deck, slides, book cover, loyalty card, voucher, print, identity, letterhead
        - draw, make, made, sketch + logo
    hints: designer, design, brand, new look, flyer, poster, leaflet, brochure, packaging, menus, price list,
        emblem, icons, fonts, letterhead, visuals, photoshop, illustrator files, pitch deck, slide deck,
        labels, business cards, eye for design, creative eye, artistic eye, layouts
    cues: look, colours, colors, fonts, font, identity, emblem, badge, icon, visuals, templates, eye catching,
        stand out, style, brand, mark
illustration:
    label: illustration
    names: illustrate, cartoon, cartoonist, caricature, caricaturist, pet portrait, portrait artist, portrait
        painter, line drawing, character design, comic, hand drawn
    jobs:
        - draw, drawn, sketch, paint, watercolour, watercolor + portrait, picture, character, mascot, map
        - pictures, art, artwork, drawings + children book, picture book, storybook, kids book
    hints: draw, sketch, artist, artwork, watercolour, watercolor
    cues: pictures, children book, storybook, picture book, ink, doodle, sketch, characters, cute, story, art,
        drawings
murals:
    label: murals
    names: mural, muralist, street art, graffiti art, graffiti artist, wall art, window art
    jobs:
        - paint, painter, design + mural
signs:
    label: sign making
    names: signage, signwriter, signwriting, signwritten, sign writer, sign writing, sign written, signmaker,
        shop sign, fascia sign, neon sign, chalkboard, blackboard, sandwich board, vinyl lettering, window
        lettering, window graphics, window vinyl, decals, van livery, vehicle livery, pavement sign, pavement
        board, sidewalk board, name board, shop board
    jobs:
        - $make, $design, $fit, paint, repaint, painter, new, faded, hanging, letter, print, repair + sign, a
          board, fascia board
        - wrap, lettering, lettered, graphics, logo, name, branding, livery + $vehicle, shopfront, above the
          door, over the door, shop window
        - vinyl, phone number, details, opening hours, stickers, writing + $vehicle, door, window, shopfront,
          storefront
    hints: signs, a sign, a board, lettering, fascia, vinyl, lightbox, neon, nameplate, menu board, gold leaf
    cues: shopfront, shop front, storefront, fascia, name, above the door, letters, gold leaf, board, passers
        by, opening hours, window, hanging
printing:
    label: printing
    names: print shop, print run, printing services, photocopy, litho, lithographic, letterpress, risograph,
        large format, laminating, digital printing, offset printing, commercial printing, copy shop, local
        printer
    jobs:
        - print, reprint, printer, run off, copies + flyer, flier, leaflet, poster, menu, menus, brochure,
          business card, card, label, sticker, banner, booklet, stationery, postcard, invitation, programme,
          catalogue, catalog, voucher, letterhead, price list, calendar
    hints:
        print, business cards, flyer, flier, leaflet, poster, stickers, banner, brochure, a printer, labels,
        menus, postcards, booklets, stationery, copies, letterheads, invitations, roller banner
    cues: copies, a3, a4, a5, a6, glossy, matt, double sided, paper, batch, gsm
garment-printing:
    label: printed and embroidered clothing
    names: embroidery, embroider, screen print, screenprint, workwear, merch, branded merchandise, promotional
        products, monogram, dtg
    jobs:
        - print, screen print, printer, branded, logo, custom, personalised + t shirt, tshirt, tee, shirts,
          hoodie, apron, uniform, polo, polo shirt, tote, tote bag, caps, hats, mugs, clothing, garment,
          sweatshirt, fleece, tops, apparel
    hints: t shirts, hoodies, uniforms
photography:
    label: photography
    names:
        photograph, photographer, photography, photo, photoshoot, photo shoot, headshot, head shot, packshot,
        portraiture, retouch, pics, lookbook, profile picture, brand shoot, portrait session, with a camera,
        good camera, decent camera, proper camera, behind the lens, linkedin picture, snap my, shoot my
    jobs:
        - take, taken, shoot, snap, professional, decent, good, proper, better, nice, new, quality, product,
          team, staff, food, family, lifestyle, fresh, great + pictures, shots, portraits, images, snaps,
          imagery, picture, image
        - shoot, shot + product, wedding, range, collection, dishes, menu, food, event, stock
        - snap, shoot, capture + jewellery, jewelry, cakes, team, staff, premises, our work, my work, party,
          launch, the day, interiors
    hints: pictures, portrait, shots, images, snaps, shoot, my camera, imagery, a camera, a picture, mugshot,
        mugshots, stills, close ups, take some snaps, photogenic
    cues: camera, lens, picture, snap, capture, white background, listing, catalogue, catalog, lighting,
        profile, pose, image, shot, album
    covers: drones
video:
    label: video
    names: video, videographer, videography, filming, filmed, filmmaker, filmmaking, film maker, cameraman,
        camera operator, showreel, footage, film my, post production, cinematographer, vlog, motion picture
    jobs:
        - $make, shoot, shot, edit, editor, promo, promotional, short, brand, production, cut, record + video,
          film, clip, footage, documentary, movie, reel
        - film, shoot, edit + reels, youtube, advert, commercial
        - production, producer + television, tv, commercials
        - record, edit + talk, tutorial, webinar, interview, demo, course, presentation, performance
    hints: film, youtube, clips, a clip, a reel, promo, explainer, testimonial film, timelapse, time lapse,
        livestream, live stream, on camera, on film, a short film
    cues: clip, film, camera, promo, minute, second, testimonial, behind the scenes, trailer, youtube, tour,
        interview, advert
    covers: drones
animation:
    label: animation
    names: animate, motion graphics, motion design, animated video, animated explainer, after effects, 3d
        rendering, 3d visuals, cgi
drones:
    label: drone photography
    names: drone, aerial
    jobs:
        - drone, aerial, from above, from the air + photo, photography, footage, video, shots, survey,
          filming, pictures
audio:
    label: audio recording
    names: podcast, recording studio, sound engineer, audio, music production, music producer, mixing and
        mastering, jingle, sound design, studio time, sound recording, composer, songwriter, theme tune
    jobs:
        - record, mix, master, edit, editor, produce, compose + podcast, song, track, demo, album, ep, vocals,
          audio, episode, music
voice-over:
    label: voice-overs
    names: voice over, voiceover, voice actor, voice artist, voice talent, narrate, voicemail greeting, phone
        greeting, on hold message
    jobs:
        - voice, record, read + phone menu, voicemail, answerphone, greeting, advert, radio ad, explainer,
          audiobook, script
    hints: a voice, voice
copywriting:
    label: copywriting
    names:
        copywriter, copywriting, content writer, content writing, ghostwriter, ghostwriting, wordsmith, blog,
        blogger, product description, tagline, slogan, strapline, case studies, about page, about us page,
        tone of voice, technical writing, way with words, good with words, speechwriter, tell my story, tell
        the story, brand story, about me page, sales page, sales letter, website wording
    jobs:
        - $write, words, copy, text, read better, sound better, reads badly + website, site, web, homepage,
          home page, page, blog, article, brochure, leaflet, flyer, newsletter, bio, description, content,
          sales, marketing, speech, script, advert, blurb, emails, seo
        - $write, punchy, better, snappy, catchy + copy, words, text
    hints: copy, writer, writing, wording, articles, words, bio, blurb, text, strapline, mission statement,
        elevator pitch, speech, scripts, descriptions, blurbs, write up, write ups, listings text
    cues: words, write, wording, text, sound, story, voice, describe, page, punchy, catchy, paragraphs,
        sentences, message
    covers: proofreading
proofreading:
    label: proofreading and editing
    names:
        proofread, proofreader, proof read, proof reader, copy edit, copy editor, copyedit, copyeditor, typos,
        spelling mistakes, spelling and grammar, editorial
    jobs:
        - edit, editor, check, read through, read over, proof, polish + manuscript, book, novel, thesis,
          dissertation, report, essay, document, spelling, grammar, draft, writing
        - check, proof, spot, look over, read, catch, second pair of eyes, correct + mistakes, errors, typos,
          spelling, punctuation, grammar
    hints: editor, editing, grammar, spelling, manuscript
social-media:
    label: social media help
    names: social media, socials, instagram, insta, tiktok, tik tok, facebook, pinterest, linkedin, twitter,
        reels, hashtag, followers, influencer, content calendar, content creator, content creation, community
        management, social posts, social content, social media marketing, post for us, post for me, on the
        gram, build a following, grow a following, grow my following
    jobs:
        - manage, run, grow, post, schedule, help, look after, sort, do + social accounts, social media
          accounts, instagram accounts, social channels, ig
    hints: posting, social, my feed, posts, captions, tweets, stories, likes, engagement, content, snapchat,
        threads, a following, my following, online following, online audience, social presence
    cues:
        post, posts, stories, feed, likes, captions, content, account, engagement, grid, following, audience,
        viral, page, profile, channels, reach, presence
    covers: online-ads
    taught: true
seo:
    label: SEO
    names: seo, search engine, search ranking, search results, keyword, google business, google my business,
        google maps, google listing, google profile, backlinks, link building, local search, found online,
        find us online, find me online
    jobs:
        - rank, found, find, show up, showing up, shows up, appear, top, higher, first page, page one,
          visible, invisible, climb, come up, nowhere, up + google, search, searches, bing
        - website, site, more visitors + google, rank, traffic, search results, seo, search, more visitors,
          visitors, found, noticed
    hints:
        google, ranking, search traffic, web traffic, rankings, searchable, bing, more traffic, be found, get
        found, get noticed online, online visibility, first page
    cues: search, found, find, results, traffic, clicks, visitors, online, top, competitors, visibility, listing
    taught: true
online-ads:
    label: online advertising
    names: ppc, pay per click, adwords, paid social, paid search, paid media, ad campaign, media buying
    jobs:
        - google, facebook, instagram, meta, online, paid, run, manage, tiktok + ads, adverts, advertising
    hints: ads
    taught: true
marketing:
    label: marketing
    names: marketing, marketer, marketeer, market research, brand strategy, customer survey, get the word out,
        spread the word
    hints: promote, more customers, more clients, new customers, footfall, campaign, advertise, advertising
    cues:
        customers, clients, attract, footfall, noticed, known, audience, sales, leads, awareness, through the
        door, exposure, reach, name out, busy, quiet
    covers: social-media, online-ads, email-marketing, seo
    taught: true
email-marketing:
    label: e-mail marketing
    names:
        email marketing, mailchimp, klaviyo, newsletter, mailing list, email campaign, email list, mailshot,
        email sequence, email automation, mailerlite, monthly email, weekly email, regular email, marketing
        emails, email blast
    jobs:
        - email, emails + customers, subscribers, regulars, client list
    taught: true
pr:
    label: publicity
    names: pr, public relations, press release, publicist, publicity, press coverage, media coverage, media
        relations, local paper, local press, journalists, press kit, lobbying, lobbyist, public affairs, local
        news, in the papers, in the paper, in the news, local radio, in the press, media attention, press
        attention
    jobs:
        - $write + press release
    hints: the press, newspaper, magazines
leafleting:
    label: leaflet delivery
    names: leafleting, flyering, door drop, direct mail
    jobs:
        - deliver, delivery, distribute, drop, hand out, handing out, handed out, letterboxes, through doors,
          door to door, door drop + leaflet, flyer, flier, circulars
calligraphy:
    label: calligraphy
    names: calligraphy, calligrapher, hand lettering, hand lettered, wedding stationery, place cards
    hints: handwriting
framing:
    label: picture framing
    names: framer, framing, framed, picture frame, mount cutting, reframe, custom frames, bespoke frames
    jobs:
        - frame + picture, print, photo, artwork, art, painting, certificate, poster, canvas, shirt,
          photograph
engraving:
    label: engraving and laser cutting
    names: engrave, laser cut, laser cutter, etching, trophy, plaque, cnc
3d-printing:
    label: 3D printing
    names: 3d print, 3d printer, prototype, 3d model, product design, industrial design, cad
pottery:
    label: pottery
    names: pottery, potter, ceramics, ceramicist, stoneware, wheel throwing
    jobs:
        - handmade, hand thrown, throw, ceramic + mugs, pot, bowls, plates, cups, tableware, vases
    hints: clay
    taught: true
candles:
    label: candles and soap
    names: candle, soap, wax melts, bath bombs, reed diffusers
knitting:
    label: knitting and crochet
    names: knit, knitter, crochet, weaving, macrame, quilt
    taught: true
bookbinding:
    label: bookbinding
    names: bookbinding, bookbinder, rebind, rebound
    jobs:
        - bind, bound, restore, repair + book, thesis
bookselling:
    label: books
    names: bookshop, bookstore, bookseller, second hand books, secondhand books, used books, paperbacks, rare
        books, comic books, old books
