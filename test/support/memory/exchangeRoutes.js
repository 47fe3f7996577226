const emptyList = () => ({ items: [], nextCursor: null });

export const exchangeView = (fields) => ({
    given: { what: "Ten lunches", amount: null, currency: null },
    received: { what: "A new logo", amount: null, currency: null },
    completedAt: null,
    handover: null,
    valuation: null,
    ownReference: null,
    otherReference: null,
    metSwaps: [],
    ...fields,
});

/** As they answer before anything is arranged. A test that needs more uses `server.reply`. */
export const exchangeRoutes = {
    "GET /responses/:id/exchange": () => exchangeView(),
    "GET /members/me/waiting": emptyList,
    "GET /members/me/handovers": emptyList,
    "GET /members/me/exchanges/summary": () => ({ years: [] }),
    "GET /members/:id/references": emptyList,
    "GET /members/:id/track-record": () => ({
        exchangeCount: 0,
        partnerCount: 0,
        referenceCount: 0,
        wouldDealAgainCount: 0,
    }),
};
