/** `preview` has the page's Open Graph tags, and `listingIds` the listings whose pages it links to. */
export async function getPage(server, url, requestHeaders) {
  const { status, headers, body } = await server.sendRequest(null, 'GET', url, undefined, requestHeaders);
  const html = String(body);
  const previewTags = html.matchAll(/property="og:(\w+)" content="(.*?)"/g);
  return {
    status,
    headers,
    html,
    text: html.split('<main>')[1].replace(/(<[^>]*>|\s)+/g, ' '),
    preview: Object.fromEntries(previewTags.map(([, name, content]) => [name, content])),
    listingIds: [...new Set(html.matchAll(/href="\/homes\/([\w-]+)/g).map(([, id]) => id))],
  };
}
