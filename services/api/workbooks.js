/** A large spreadsheet needs minutes on a 2G connection. */
export const WORKBOOK_TIMEOUT_MS = 120_000;

// `responseType` also applies to a failure's body, which the client expects as an object.
function decodeProblem(body, headers) {
  const isProblem = headers['content-type']?.includes('application/problem+json');
  return isProblem ? JSON.parse(new TextDecoder().decode(new Uint8Array(body))) : body;
}

/** @returns {Promise<Uint8Array>} The XLSX file that the route at `path` sends. */
export async function downloadWorkbook(client, path, params) {
  const { data } = await client.get(path, {
    params,
    responseType: 'arraybuffer',
    transformResponse: decodeProblem,
    timeout: WORKBOOK_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}
