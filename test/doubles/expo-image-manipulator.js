import { contentOf, native, SharedObject, temporaryFile } from "./os";

export const SaveFormat = { JPEG: "jpeg" };

function decode(source) {
  if (typeof source !== "string") return source.picture;
  const picture = contentOf(source);
  if (picture.kind === "video" && source.startsWith("file:")) throw new Error("Not an image");
  return picture;
}

function manipulate(source) {
  let wanted = {};
  return new SharedObject({
    resize: (size) => (wanted = size),
    renderAsync: native(() => {
      const { filename, ...original } = decode(source);
      const scale = wanted.width / original.width || wanted.height / original.height || 1;
      const width = wanted.width ?? Math.round(original.width * scale);
      const height = wanted.height ?? Math.round(original.height * scale);
      const saveAsync = native(() => ({ uri: temporaryFile("jpg", { filename, width, height }) }));
      return new SharedObject({ width, height, saveAsync });
    })
  });
}

export const ImageManipulator = { manipulate };
