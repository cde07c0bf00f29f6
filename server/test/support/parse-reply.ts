/** Returns the JSON body of an injected request. Throws unless its status is 2xx. */
export function parseReply<Reply>(response: {
  statusCode: number;
  body: string;
}): Reply {
  if (response.statusCode >= 300) {
    throw new Error(
      `Expected a 2xx status, received ${response.statusCode}: ${response.body}`,
    );
  }
  return JSON.parse(response.body);
}
