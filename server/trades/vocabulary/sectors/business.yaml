bookkeeping:
    label: bookkeeping
    names: bookkeeping, bookkeeper, book keeping, book keeper, xero, quickbooks, freeagent, freshbooks,
        reconcile, reconciliation, accounts payable, accounts receivable, vat, vat return, sales tax, making
        tax digital, ledger, invoicing, bank rec, numbers person, good with numbers, good with figures, head
        for figures, head for numbers, income and expenses, ins and outs, financial admin, money side, what
        comes in, money in and out
    jobs:
        - do, doing, done, keep, kept, sort, balance, tidy, behind, mess, messy, help, hand, straighten, catch
          up, manage, look after, in order, up to date, on top of, organise, untangle, handle, take over,
          shoebox, pile, drowning, log, enter, track, record, monthly, sense, bring, update, review, check,
          take, clean up, close, process, code, file + books, receipts, invoices, expenses, finances, bank
          statements, financial records, transactions, figures, numbers
    hints:
        books, receipts, invoices, expenses, sage, finances, my figures, billing, figures, outgoings, takings,
        petty cash, bank statements, ledgers, the numbers, financial records, record keeping, cash book,
        cashbook
    cues: money, bank, spending, records, paperwork, shoebox, figures, numbers, quarter, quarterly, income,
        outgoings, takings, bills, add up, statements, profit
    covers: accountancy, payroll, credit-control
    taught: true
accountancy:
    label: accounts and tax
    names:
        accountant, accountancy, accounting, cpa, tax, taxation, taxman, tax return, tax advice, tax planning,
        self assessment, hmrc, irs, year end accounts, annual accounts, company accounts, management accounts,
        companies house, profit and loss, balance sheet, cash flow, cashflow, financial statements, enrolled
        agent, auditor, schedule c, cash forecast, financial forecast, budgeting
    jobs:
        - do, doing, done, file, prepare, sort, submit, help, year end, end of year, tidy, mess, keep, behind
          + accounts
    hints: accounts, year end, my numbers, returns, deductions
    cues: return, owe, claim, deduct, deductions, limited company, sole trader, llc, dividends, filing,
        deadline, revenue, profit, figures, allowance, january
    covers: bookkeeping, payroll
payroll:
    label: payroll
    names: payroll, payslip, pay slip, paye, pay stub, paycheck, auto enrolment, pay run, wage slip
    jobs:
        - run, work out, calculate, process, do, sort, handle, pay + wages, salaries, staff pay
        - pay, paid + staff, employee, team, workers
    hints: wages, paying my staff, pay my staff
credit-control:
    label: credit control
    names: credit control, debt collection, debt collector, debt recovery, collection agency, late payers,
        debtors, late payment, owes me, owe me, late paying
    jobs:
        - chase, unpaid, overdue, recover + invoice, payment, debt
        - owe, chase + money, customer, client
financial-advice:
    label: financial advice
    names: financial advice, financial adviser, financial advisor, financial planning, financial planner, ifa,
        pension, retirement planning, investment, wealth management, 401k
    hints: retirement, savings, investing
mortgages:
    label: mortgages and loans
    names: mortgage, remortgage, refinance, business loan, loan broker, asset finance, commercial finance
insurance:
    label: insurance
    names: insurance, public liability, professional indemnity, liability cover, insure my
funding:
    label: grants and bids
    names:
        grant application, grant writing, grant writer, bid writing, bid writer, funding application, funding
        bid, fundraising, crowdfunding, kickstarter, tender writing, grant proposal
    jobs:
        - $write, apply, find, win + grant, tender, bid, funding
    hints: grant, funding, tenders
legal:
    label: legal advice
    names: solicitor, lawyer, attorney, legal, law, paralegal, barrister, conveyancing, conveyancer, probate,
        terms and conditions, t and cs, ts and cs, trademark, trade mark, copyright, patent, intellectual
        property, small claims, litigation, nda, terms of business, terms of service, will writing, will
        writer, wills, my will, shareholder agreement, small print, fine print, my rights, to court, cease and
        desist, disclaimer, waiver, llc formation, power of attorney
    jobs:
        - $write, review, check, look over, looked over, looking over, look at, read, draw up, drawn up,
          drawing up, negotiate, dispute, advice, go over, go through, eye over, breach + contract, lease,
          agreement, terms
        - protect, register + brand name, business name, brand, idea, invention, designs
    hints: contracts, my lease, dispute, sue, agreement, a contract, lease, eviction, tribunal, lawsuit,
        incorporation, contract, legalities, legal eagle
    cues: landlord, court, rights, letter, clause, sign, signing, small print, fine print, liability, tenancy,
        threatening, claim, eviction, contract, partner
    covers: data-protection
notary:
    label: notary services
    names: notary, notarise, notarisation, apostille
data-protection:
    label: data protection
    names: gdpr, data protection, privacy policy, privacy notice, ccpa
hr:
    label: HR advice
    names: hr, human resources, staff handbook, employee handbook, disciplinary, grievance, redundancy,
        employment contract, staff contract, contract of employment, dismissal, staff policies, employee
        relations, appraisals, performance review, maternity leave, sick leave, letting someone go, let
        someone go, first employee, first member of staff, first hire, staff issues, holiday entitlement,
        onboarding, people management, managing staff
    jobs:
        - difficult, dismiss, sack, fire, underperforming, problem, issue, dispute, absence + employee, staff,
          member of staff
        - $write, review, draw up + employment contract, staff contract, staff handbook, employee handbook
        - contract, policies, policy + staff, employee, new starter, apprentice
    hints: handbook, employee
    cues: staff, employee, late, sick, contract, policy, policies, holiday, probation, warning, part time,
        apprentice, rota, hiring, advice, lateness
    covers: recruitment
recruitment:
    label: recruitment
    names: recruit, headhunter, headhunting, staffing, employment agency, temp agency, job ad, job advert,
        executive search, talent acquisition
    jobs:
        - hire, find, interview, shortlist, screen, source + staff, candidates, employee, apprentice,
          applicants
        - find me, hire, recruit + part time, full time, new chef, manager
careers:
    label: CVs and careers
    names: cv, cvs, resume, cover letter, career coach, career advice, career change, interview practice,
        interview coaching, interview prep
business-advice:
    label: business advice
    names: business advice, business adviser, business advisor, business coach, business mentor, business
        consultant, business consulting, business consultancy, business plan, business strategy, management
        consultant, management consulting, growth strategy, growth plan, pricing strategy, startup advice,
        start up advice, executive coach, leadership coach, sounding board, leadership training, bounce ideas,
        bounce business ideas, business brain, business model
    jobs:
        - advice, consulting, consultant, mentor, coach, guidance + startup, start up, business, growth,
          strategy, founders
    hints: mentor, strategy, grow my business, pricing, scale my business, mentoring, business help, business
        ideas
admin:
    label: admin help
    names:
        admin, administrative, virtual assistant, va, personal assistant, virtual pa, secretary, secretarial,
        data entry, typist, word processing, clerical, back office, office support, office manager, type up,
        typed up, typing up
    jobs:
        - manage, organise, sort, tame, clear, handle, on top of, drowning, answer, look after, overflowing,
          schedule, reply, deal, book, mountain, pile, backlog + inbox, diary, calendar, emails, paperwork,
          appointments, bookings, filing
        - enter, input, key in + contacts, data, records, details, addresses
    hints: paperwork, filing, inbox, typing, pa, scheduling, administration, diary, emails, calendar,
        appointments, assistant, correspondence, mail merge
    cues: appointments, reminders, emails, letters, notes, type, forms, organised, bookings, enquiries,
        inquiries, quotes, customers, to do list, desk, documents
    covers: call-answering, transcription
call-answering:
    label: call answering
    names: receptionist, answering service, call handling, reception cover, call centre, call center, phone cover
    jobs:
        - answer, take, cover, missing, pick up + calls, phones, my phone, telephone
transcription:
    label: transcription
    names: transcribe, transcript, audio typing, subtitle, captioning, minute taking, court reporting,
        stenographer
    jobs:
        - type + interview, recording, audio, dictation
translation:
    label: translation
    names: translate, interpreter, interpreting, interpretation, localisation
    jobs:
        - into, version + $language, english
        - menu, menus, website, leaflet, brochure, document, labels + $language
    hints: bilingual, multilingual
    cues: english, language, customers, supplier, letter, understand, $language
    kinds: $language
sales:
    label: sales help
    names:
        lead generation, lead gen, cold call, telesales, telemarketing, appointment setting, sales training,
        sales coach, sales calls, sales pitch, sales funnel, sales rep, business development, prospecting
health-and-safety:
    label: health and safety
    names:
        health and safety, h and s, risk assessment, method statement, osha, coshh, workplace safety, manual
        handling, safety audit
    covers: fire-safety
    taught: true
food-safety:
    label: food hygiene
    names: food hygiene, food safety, haccp, allergen training, food handler, hygiene rating, hygiene
        certificate, hygiene inspection
    taught: true
first-aid:
    label: first aid
    names: first aid, first aider, cpr, defibrillator, life support
    taught: true
public-speaking:
    label: public speaking
    names: public speaking, presentation skills, presentation coaching, elocution, pitch coaching, speaking in
        public, stage fright, media training
    taught: true
shredding:
    label: shredding and scanning
    names: shred, confidential waste, document scanning, document destruction, archiving
investigation:
    label: private investigation
    names: private investigator, private investigation, detective, background check, process server
valuations:
    label: valuations and auctions
    names: auctioneer, appraiser, valuer, auction
    jobs:
        - value, valuation, appraise + antique, jewellery, jewelry, painting, collection, art
genealogy:
    label: family history
    names: genealogy, genealogist, family tree, family history, ancestry
