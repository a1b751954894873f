// A file from the document picker as a multipart body. A browser's has a `file`, and a phone's a `uri`.

export default function pickedForm({ file, uri, name, mimeType = "application/octet-stream" }) {
  const form = new FormData();
  form.append("file", file ?? { uri, name, type: mimeType });
  return form;
}
