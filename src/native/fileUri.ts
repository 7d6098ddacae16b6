/** Viro, and view-shot on iOS, return a bare path where the file services need a URI. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${encodeURI(pathOrUri)}` : pathOrUri;
}
