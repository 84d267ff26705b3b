import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { uploadImage } from '../fixtures/messages.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

const createImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const jpegImage = await createImage(40, 20).jpeg().toBuffer();

async function getStoredMetadata(image: Buffer) {
  const family = await registerFamily(server, centre);
  const { body: message } = await uploadImage(family, image).expect(200);
  const download = await family.api.get(message.imageUrl).expect('Content-Type', 'image/jpeg');
  return sharp(download.body).metadata();
}

describe('uploading', () => {
  it('turns a rotated photo upright', async () => {
    const image = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(image)).toMatchObject({ width: 20, height: 40 });
  });

  it('strips the location and other metadata', async () => {
    const image = await createImage(40, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 37/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await getStoredMetadata(image)).exif).toBeUndefined();
  });

  it('scales a large image down to 1600 pixels', async () => {
    const image = await createImage(3200, 800).png().toBuffer();

    expect(await getStoredMetadata(image)).toMatchObject({ width: 1600, height: 400 });
  });

  it('stores a WebP image as a JPEG', async () => {
    const image = await createImage(40, 20).webp().toBuffer();

    expect((await getStoredMetadata(image)).format).toBe('jpeg');
  });

  it('stores one message when a client id is repeated', async () => {
    const family = await registerFamily(server, centre);
    const clientId = randomUUID();
    await uploadImage(family, jpegImage, clientId).expect(200);
    await uploadImage(family, jpegImage, clientId).expect(200);

    const { body } = await family.api.get('/v1/messages');

    expect(body.items).toHaveLength(1);
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', jpegImage.subarray(0, -10)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('answers image_unreadable to %s', async (_description, file) => {
    const { body } = await uploadImage(await registerFamily(server, centre), file).expect(415);

    expect(body.code).toBe('image_unreadable');
  });

  it('refuses a file above 10 MiB', async () => {
    const family = await registerFamily(server, centre);

    const { body } = await uploadImage(family, Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(body.code).toBe('payload_too_large');
  });

  it('refuses a small file that declares enormous dimensions', async () => {
    const image = Buffer.from(jpegImage);
    const frameHeaderOffset = image.indexOf(Buffer.from([0xff, 0xc0]));
    image.writeUInt16BE(60_000, frameHeaderOffset + 5);
    image.writeUInt16BE(60_000, frameHeaderOffset + 7);

    const { body } = await uploadImage(await registerFamily(server, centre), image);

    expect(body.code).toBe('payload_too_large');
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=x', '--x\r\ntruncated'],
  ])('answers invalid_input to a malformed %s body', async (contentType, content) => {
    const { api } = await registerFamily(server, centre);

    const { body } = await api.post('/v1/image-messages').type(contentType).send(content);

    expect(body.code).toBe('invalid_input');
  });

  it('authenticates before it parses the upload', async () => {
    const response = await server.api
      .post('/v1/image-messages')
      .type('multipart/form-data')
      .send('no boundary');

    expect(response.status).toBe(401);
  });
});

describe('downloading', () => {
  async function createImageMessage() {
    const family = await registerFamily(server, centre);
    const { body } = await centre.staff
      .post(`/v1/staff/threads/${family.accountId}/image-messages`)
      .field({ clientId: randomUUID(), senderName: 'Priya' })
      .attach('image', jpegImage, 'photo.jpg')
      .expect(200);
    return body;
  }

  it("sends the image to the staff of the account's centre", async () => {
    const { imageUrl } = await createImageMessage();

    expect((await centre.staff.get(imageUrl)).type).toBe('image/jpeg');
  });

  it('answers not_found to another centre', async () => {
    const { imageUrl } = await createImageMessage();
    const { staff } = await createTestCentre(server);

    expect((await staff.get(imageUrl)).status).toBe(404);
  });

  it('answers not_found to another family', async () => {
    const { id } = await createImageMessage();
    const { api } = await registerFamily(server, centre);

    expect((await api.get(`/v1/messages/${id}/image`)).status).toBe(404);
  });
});
