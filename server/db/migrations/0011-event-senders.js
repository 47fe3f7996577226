export const up = ({ sql }) =>
    sql(`
    CREATE TABLE event_senders (origin text PRIMARY KEY);
    COMMENT ON TABLE event_senders IS 'Processes that may hold events which they have not yet passed on';
`);
