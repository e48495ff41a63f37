const LONGEST_DRAIN_MS = 20_000;

/** Stops listening, and closes each connection once its request has been answered. */
export async function drain(httpServer) {
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), LONGEST_DRAIN_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}
