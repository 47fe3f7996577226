/** The `reply` of a route whose `handle` returns a file to download. */
export const replyWithFile = (response, { name, content }) => response.attachment(name).send(content);
