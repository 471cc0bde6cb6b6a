/** Like fetch, but rejects unless the status is 2xx. */
export async function fetchResponse(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  return response;
}
