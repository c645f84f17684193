/**
 * Runs in the page. It reads Firestore's Listen traffic into `window.firestoreProbe`: the ids of
 * the open listeners, and the path of each document that the server has sent.
 */
export function installFirestoreProbe() {
  const probe = { listenerIds: new Set(), documentPaths: [] };
  window.firestoreProbe = probe;

  function recordRequest(body) {
    for (const [name, json] of new URLSearchParams(body)) {
      if (!name.endsWith('___data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(json);
      if (addTarget) probe.listenerIds.add(addTarget.targetId);
      else probe.listenerIds.delete(removeTarget);
    }
  }

  async function recordResponse(response) {
    const documentChange =
      /"documentChange":\s*{\s*"document":\s*{\s*"name":\s*"[^"]*\/documents\/([^"]+)"/;
    let unreadText = '';
    for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
      unreadText += chunk;
      for (let match; (match = documentChange.exec(unreadText));) {
        probe.documentPaths.push(match[1]);
        unreadText = unreadText.slice(match.index + match[0].length);
      }
    }
  }

  const originalFetch = window.fetch;
  window.fetch = async (request, init) => {
    if (!request.url?.includes('/Listen/channel')) return originalFetch(request, init);
    recordRequest(await request.clone().text());
    const response = await originalFetch(request, init);
    // The SDK aborts its streams as a matter of course.
    recordResponse(response.clone()).catch(() => {});
    return response;
  };
}
