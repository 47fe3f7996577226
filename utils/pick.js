export const pick = (record, names) =>
    Object.fromEntries(Object.entries(record).filter(([name]) => names.includes(name)));
