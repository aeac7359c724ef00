export type PickPhotoResult =
  {status: 'picked'; uri: string} | {status: 'cancelled' | 'denied'};

export interface PhotoUpload {
  url: string;
  headers: Record<string, string>;
  /** The name of the multipart field that holds the photo. */
  fieldName: string;
  uri: string;
  signal: AbortSignal;
}

/** Each `uri` identifies a temporary JPEG that is resized for upload. */
export interface PhotoService {
  pickPhoto(): Promise<PickPhotoResult>;
  /** Resolves to the response's parsed JSON body, whatever its status. */
  uploadPhoto(upload: PhotoUpload): Promise<unknown>;
  deletePhoto(uri: string): Promise<void>;
}
