export const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));
