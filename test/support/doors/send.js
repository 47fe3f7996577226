/** Fills in an Express path. Its optional parts are kept, so an example names every parameter. */
const fillPath = (path, params) => path.replace(/[{}]/g, "").replace(/[:*](\w+)/g, (_, name) => params[name]);

/** Sends a route's example with a token. `rawBody` goes as it is, in place of the body's JSON. */
export async function sendExample(server, route, token, { params, query, body, rawBody, headers }) {
    const [method, path] = route.split(" ");
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${server.url}${fillPath(path, params)}?${new URLSearchParams(query)}`, {
        method,
        redirect: "manual",
        headers: {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(isJson && { "Content-Type": "application/json" }),
            ...headers,
        },
        body: rawBody ?? (isJson ? JSON.stringify(body) : body),
    });
    return { status: response.status, text: await response.text() };
}
