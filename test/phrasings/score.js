import { scorePhrasings } from "../support/phrasings.js";

// node test/phrasings/score.js FILE...

const share = ({ count, of }) => `${count} of ${of}${of ? ` (${((100 * count) / of).toFixed(1)}%)` : ""}`;

for (const file of process.argv.slice(2)) {
    const { offerCount, rightFirst, wronglySuggested, mistakes } = scorePhrasings(file);
    console.log(`${file}, ${offerCount} offers`);
    for (const { want, offer, suggested } of mistakes) {
        console.log(`  ✗ ${want}\n      got ${suggested ?? "nothing"}; expected ${offer ?? "nothing"}`);
    }
    console.log(`  The right offer came first for ${share(rightFirst)} wants.`);
    console.log(`  ${share(wronglySuggested)} wants with no fitting offer got a suggestion.`);
}
