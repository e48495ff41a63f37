import sharp from 'sharp';

/** A JPEG that says where it was taken. */
export const photo = (background) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 17/1 0/1' } })
    .jpeg()
    .toBuffer();

export function postForm(body, images = []) {
  const form = new FormData();
  form.append('body', body);
  for (const image of images) form.append('images', new Blob([image]), 'photo.jpg');
  return form;
}

export const publish = (author, body, images) => author.post('/posts', postForm(body, images));

export const members = (harness, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => harness.register(`Member ${index + 1}`)));

/** The bodies of a feed's posts, through all its pages. */
export async function bodiesOf(reader, query) {
  const bodies = [];
  for (let path = `/posts?${query}`; path;) {
    const { body, headers } = await reader.request('GET', path);
    bodies.push(...body.map((post) => post.body));
    path = headers.get('link')?.match(/<(.+?)>/)[1];
  }
  return bodies;
}
