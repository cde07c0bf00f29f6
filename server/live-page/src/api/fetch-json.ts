const REQUEST_TIMEOUT_MS = 8000;

/** Rejects on a network error, a timeout, an error status or a body that is not JSON. */
export async function fetchJson<Reply>(url: string): Promise<Reply> {
  // Safari 15 has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) {
      throw new Error(`Request failed with status ${response.status}`);
    }
    return (await response.json()) as Reply;
  } finally {
    clearTimeout(timer);
  }
}
