/** `preview` has the page's Open Graph tags, and `listingIds` the listings whose pages it links to. */
export async function getPage(server, url, headers) {
  const { status, body } = await server.sendRequest(null, 'GET', url, undefined, headers);
  const html = String(body);
  const previewTags = html.matchAll(/property="og:(\w+)" content="(.*?)"/g);
  return {
    status,
    html,
    text: html.split('<main>')[1].replace(/(<[^>]*>|\s)+/g, ' '),
    preview: Object.fromEntries(previewTags.map(([, name, content]) => [name, content])),
    listingIds: [...new Set(html.matchAll(/href="\/homes\/([\w-]+)/g).map(([, id]) => id))],
  };
}
