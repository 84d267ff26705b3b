import sharp from 'sharp';
import { AppError } from '../../models/AppError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_SIDE = 1600;

export interface NormalizedImage {
  content: Buffer;
  width: number;
  height: number;
}

function throwUnreadableImageError(): never {
  throw new AppError('image_unreadable', `Image must be one of ${ACCEPTED_FORMATS.join(', ')}`);
}

/** Re-encodes an upload as an upright JPEG. sharp writes no metadata, so the location is dropped. */
export async function normalizeImage(upload: Buffer): Promise<NormalizedImage> {
  if (upload.length === 0) {
    throwUnreadableImageError();
  }
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImageError);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadableImageError();
  }
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new AppError('payload_too_large', `Image exceeds ${MAX_INPUT_PIXEL_COUNT} pixels`);
  }

  const { data, info } = await sharp(upload)
    .autoOrient()
    .resize(MAX_OUTPUT_SIDE, MAX_OUTPUT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImageError);
  return { content: data, width: info.width, height: info.height };
}
