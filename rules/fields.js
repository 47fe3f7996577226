import * as z from "zod";

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const countCharacters = (value) => [...value.trim()].length;

/** Members' text: trimmed, and measured in code points so that an emoji counts once. */
export function text({ min = 0, max }) {
    const tooShort = min > 1 ? `Use at least ${min} characters.` : "Fill this in.";
    return z
        .string({
            error: ({ input }) => (input === undefined || input === null ? tooShort : "Use text here."),
        })
        .trim()
        .refine((value) => !UNSTORABLE.test(value), "Remove the unreadable character.")
        .refine((value) => countCharacters(value) >= min, tooShort)
        .refine((value) => countCharacters(value) <= max, `Use at most ${max} characters.`);
}

export const choice = (values, message = "Choose one of the options.") => z.enum(values, message);

export const flag = z.boolean("Choose yes or no.");

export const queryFlag = z.stringbool("Use true or false.");

export const id = z.guid("That is not a valid id.").toLowerCase();

/** ISO 8601 with an offset, with or without its seconds. */
export const instant = (message = "Choose a date and time.") =>
    z.union(
        [{}, { precision: z.TimePrecision.Minute }].map((form) =>
            z.iso.datetime({ ...form, offset: true, abort: true }),
        ),
        {
            error: ({ input }) => (input ? "Give a date and time with its offset from UTC." : message),
        },
    );

const coordinate = (bound) => {
    const outOfRange = `Use a number from -${bound} to ${bound}.`;
    return z.number("Choose a location.").min(-bound, outOfRange).max(bound, outOfRange);
};

export const latitude = coordinate(90);
export const longitude = coordinate(180);

export const photoUrl = text({ min: 1, max: 300 });

export const MAX_SEARCH_LENGTH = 100;

export const searchText = text({ max: MAX_SEARCH_LENGTH });

export const PAGE_SIZE = { usual: 30, max: 100 };

const pageSizeMessage = `Use a whole number from 1 to ${PAGE_SIZE.max}.`;

export const pageQuerySchema = z.object({
    cursor: text({ min: 1, max: 200 }).optional(),
    limit: z
        .string(pageSizeMessage)
        .transform(Number)
        .pipe(z.int(pageSizeMessage).min(1).max(PAGE_SIZE.max))
        .default(PAGE_SIZE.usual),
});

/** The first message for each field of a failed parse. */
export function messagesByField(zodError) {
    const named = zodError.issues.filter(({ path }) => path.length > 0).reverse();
    return Object.fromEntries(named.map(({ path, message }) => [path[0], message]));
}
