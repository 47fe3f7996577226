web-design:
    label: web design
    names: website, web site, web design, web developer, web development, web dev, webpage, web page, landing
        page, homepage, wordpress, squarespace, wix, webflow, webmaster, web presence, online presence, web
        hosting, domain name, front end, html, web person, portfolio site, page site, online portfolio,
        booking page, booking form, contact form, home page, business on the internet, shop on the internet,
        business on the web
    jobs:
        - $make, $design, update, new, simple, rebuild, slow, speed up, mobile, launch, set up, fix, dated,
          outdated, basic, down, move, migrate, tidy, maintain, host, look after, manage, improve, overhaul,
          security, secure + site, website
        - get, put, take + shop online, business online, us online, me online
    hints:
        my site, web, hosting, get online, online booking, site, domain, url, cms, plugins, web pages, booking
        system, portfolio, somewhere online, be online, go online
    cues:
        page, pages, site, online, domain, booking, link, mobile friendly, load, plugin, theme, internet, url,
        blog, visitors
    covers: online-shops
online-shops:
    label: online shop set-up
    names:
        ecommerce, e commerce, shopify, woocommerce, online shop, online store, webshop, web shop, web store,
        etsy, online ordering, amazon listings, ebay listings, shopping cart, checkout page, online checkout,
        online sales, click and collect
    jobs:
        - $make, $design, set up, setting up, launch, fix, help + online shop, online store, shopify store,
          etsy shop, shopify shop, web shop
        - sell, take orders, take payments + online, internet, the web, my website, my site
    covers: web-design
software:
    label: apps and software
    names:
        app, software developer, software development, software engineer, custom software, bespoke software,
        programmer, programming, coder, database, api, python, javascript, web application, mobile application
    hints: software, developer, coding, ios, android
spreadsheets:
    label: spreadsheets and automation
    names:
        spreadsheet, excel, google sheets, pivot table, vlookup, data analysis, data analyst, dashboard, power
        bi, zapier, airtable, crm, hubspot, salesforce, vba
    hints: automate, formulas, macros, analytics
    taught: true
it-support:
    label: computer help
    names: it support, it help, it services, it person, it guy, it consultant, it technician, it problems, it
        issues, it setup, tech support, technical support, tech help, helpdesk, help desk, microsoft 365,
        office 365, google workspace, malware, virus removal, data recovery, blue screen, techie, computer
        support, computer help, techy, tech savvy, good with computers
    jobs:
        - $fix, set up, setup, setting up, slow, slowly, crash, freeze, frozen, virus, upgrade, speed up,
          boot, connect, install, configure, migrate, sync, offline, crawl, jam + computer, laptop, pc, pcs,
          mac, macbook, imac, desktop, printer, email, outlook, server, hard drive, chromebook, laptop screen,
          laptop keyboard, email accounts, photocopier, copier, office machine, scanner
        - back up, backing up, backed up, recover, lost + files, data, computer
        - move, migrate, switch, transfer + email, files, data
    hints: computer, laptop, pc, pcs, macbook, my it, backup, tech, virus, outlook, printers, email, password,
        windows 11, windows 10, mac, macs, server, the cloud, antivirus, hard drive, printer, technology,
        desktop, dropbox, onedrive, icloud, tech savvy, gadgets, computing, devices, software updates
    cues: password, email, files, screen, update, windows, error, login, log in, software, cloud, backup,
        machine, slow, keyboard, monitor, technology, gadgets, pop ups
    covers: networks, cyber-security, tills
    taught: true
networks:
    label: Wi-Fi and networks
    names: wifi, wi fi, broadband, router, ethernet, network cabling, data cabling, structured cabling, voip,
        phone system, vpn
    jobs:
        - $fix, $fit, set up, setup, drop, slow, patchy, down, cutting out + network, internet, wireless
    hints: network, internet
cyber-security:
    label: cyber security
    names: cyber, cybersecurity, cyber security, hacked, phishing, ransomware, penetration test, pen test,
        firewall, password manager, it security
    taught: true
tills:
    label: tills and card readers
    names: epos, pos, point of sale, card reader, card machine, cash register, till system, payment terminal
    hints: my till
phone-repair:
    label: phone and tablet repair
    names: screen replacement, screen repair, cracked screen, smashed screen, charging port
    jobs:
        - $fix, crack, smash, shatter, battery, screen, unlock, dropped, charge + phone, iphone, ipad, tablet,
          smartphone, my mobile, cellphone, samsung, phone screen
    hints: iphone, ipad, smartphone, my phone, my tablet
    cues: screen, smashed, cracked, battery, dropped, charge, mobile, shattered
electronics-repair:
    label: electronics repair
    names: soldering, circuit board
    jobs:
        - $fix + tv, television, stereo, hi fi, hifi, amplifier, amp, radio, console, xbox, playstation,
          turntable, record player, electronics, speakers, camera
aerials:
    label: aerials and home cinema
    names: tv aerial, satellite dish, antenna, home cinema, home theater, home theatre, smart home, home
        automation, aerial installation, aerial fitter
