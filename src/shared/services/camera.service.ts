import type {ComponentType, Ref} from 'react';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary JPEG that is resized for upload. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady(camera: {hasTorch: boolean}): void;
  /** Called when the device has no camera or the camera fails. */
  onError(): void;
}

export interface CameraService {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Prompts the user if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the rear camera's preview. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
