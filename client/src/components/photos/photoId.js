// What tells one photo from another, whether it is the server's or still on this device.

export const photoId = (photo) => photo.localName ?? photo.storageKey;
