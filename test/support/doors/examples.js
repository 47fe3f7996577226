// The examples that many rows share.

export const firstPage = () => ({ query: { limit: 100 } });

export const thePost = ({ post }) => ({ params: { id: post.id } });

/** A conversation has its response's id, so this names either. */
export const theResponse = ({ response }) => ({ params: { id: response.id } });
