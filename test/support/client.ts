/**
 * An HTTP client for the API. Each method resolves to the response body, or rejects with an error
 * that has the response's `status` and the error body's `code`, `message`, `params` and `fields`.
 */
export const createClient = (baseUrl, session?, organizationId?) => {
  const headers = {
    ...(session && {Authorization: `Bearer ${session.sessionToken}`}),
    ...(organizationId && {'X-Organization-Id': organizationId}),
  };

  const sendRequest = async (method, path, {query = {}, body = undefined}) => {
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    const response = await fetch(`${baseUrl}${path}?${search}`, {
      method,
      headers: {...headers, 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    const result = response.status === 204 ? undefined : await response.json();
    if (!response.ok) {
      throw Object.assign(new Error(), result.error, {status: response.status});
    }
    return result;
  };

  return {
    session,
    headers,
    get: (path, query?) => sendRequest('GET', path, {query}),
    post: (path, body?) => sendRequest('POST', path, {body}),
    put: (path, body) => sendRequest('PUT', path, {body}),
    patch: (path, body) => sendRequest('PATCH', path, {body}),
    delete: (path, query?) => sendRequest('DELETE', path, {query}),
    selectOrganization: id => createClient(baseUrl, session, id),
  };
};
