export const toFileUri = (path: string): string => encodeURI(`file://${path}`);

export const toFilePath = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
