export const SIDES = {
    given: { label: "Given", icon: "arrow-up", tone: "blue" },
    received: { label: "Received", icon: "arrow-down", tone: "green" },
};

/** Which of "given" and "received" an exchange has. A gift has only one. */
export const sidesOf = (exchange) => Object.keys(SIDES).filter((side) => exchange[side]);

export const verdictOf = ({ wouldDealAgain }) =>
    wouldDealAgain
        ? { label: "Would deal again", icon: "thumbs-up", tone: "green" }
        : { label: "Would not deal again", icon: "thumbs-down", tone: "grey" };
