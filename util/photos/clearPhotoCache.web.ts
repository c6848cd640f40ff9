// A browser's picker returns references to the member's files and writes no copies to disk.

export function clearPhotoCache(): void {}

export function deleteCachedPhoto(): void {}
