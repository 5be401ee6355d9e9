import { photoFacts, videoFacts } from "./fileFacts";

/** Puts a person's own files in the library, dated and placed as a phone would. */
export async function addFiles(fileList) {
  const assets = [];
  for (const file of [...fileList]) {
    const isVideo = file.type.startsWith("video/") || /\.mov$/i.test(file.name);
    if (!isVideo && !file.type.startsWith("image/") && !/\.hei[cf]$/i.test(file.name)) continue;
    const bytes = new Uint8Array(await file.arrayBuffer());
    assets.push({
      kind: isVideo ? "video" : "photo",
      filename: file.name,
      url: URL.createObjectURL(file),
      modificationTime: file.lastModified,
      ...(isVideo ? videoFacts(bytes) : await photoFacts(bytes))
    });
  }
  await window.phone.addAssets(assets);
}
