export const capture = {
  capture: {
    manual: 'Manual',
    manualHint: 'Type the guide’s details',
    photograph: 'Photograph',
    photographHint: 'Have a printed guide filled in for you',
    title: 'Photograph a guide',
    framingHint: 'Lay the guide flat and fill the frame.',
    orientationHint: 'Turn the phone for a wide form.',
    takePhoto: 'Take photo',
    gallery: 'Gallery',
    torchOn: 'Turn flashlight on',
    torchOff: 'Turn flashlight off',
    openSettings: 'Open settings',
    uploading: 'Sending the photo…',
    extracting: 'Reading the guide…',
    waitHint: 'This usually takes a few seconds.',
    uploadFailed: 'The photo was not sent',
    denied: {
      title: 'Camera access is off',
      message:
        'Guiara needs the camera to photograph a guide and read its details. Allow it in settings, choose a photo from the gallery, or type the guide.',
    },
    unavailable: {
      title: 'The camera is not available',
      message:
        'This device has no camera, or another app is using it. Choose a photo from the gallery, or type the guide.',
    },
    offline: {
      title: 'Reading a photo needs a connection',
      message: 'You can type the guide now and save it as a draft.',
    },
    galleryDenied: {
      title: 'Photo access is off',
      message:
        'Allow access to photos in settings to choose a guide from the gallery.',
    },
  },
  photo: {
    title: 'Guide photo',
    view: 'View',
    viewPhoto: 'View photo',
    rotate: 'Rotate',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    fillFromPhoto: 'Fill in from a photo',
    attached: 'A photo is attached.',
    readFailed: 'Could not read; fill in manually',
    read: 'Read from your photo. Review it before saving.',
    checkFields_one: 'Read from your photo. Check {{count}} field.',
    checkFields_other: 'Read from your photo. Check {{count}} fields.',
    lowConfidence: 'Hard to read. Compare with the photo.',
    incompleteItem: 'Partly read. Tap to complete it.',
    unread: 'Not read from the photo.',
    unrecognized: 'On the photo: {{name}}',
  },
};
