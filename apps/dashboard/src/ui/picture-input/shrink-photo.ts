const LONGEST_SIDE = 1000;

/** A phone's photo is too large to send to every member, and says where it was taken. */
export async function shrinkPhoto(file: File): Promise<Uint8Array> {
  const photo = await createImageBitmap(file).catch(() => {
    throw new Error('That file is not a JPEG, PNG or WebP picture');
  });
  const scale = Math.min(1, LONGEST_SIDE / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(photo.width * scale),
    Math.ceil(photo.height * scale),
  );
  canvas.getContext('2d')?.drawImage(photo, 0, 0, canvas.width, canvas.height);
  // WebP keeps a cut-out's clear background, which JPEG would turn black.
  const type = file.type === 'image/jpeg' ? file.type : 'image/webp';
  const blob = await canvas.convertToBlob({ type, quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}
