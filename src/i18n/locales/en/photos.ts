export const photos = {
  add: "Add photo",
  change: "Change photo",
  remove: "Remove photo",
  sources: { camera: "Take a photo", library: "Choose from library" },
  saved: "Photo saved.",
  removed: "Photo removed.",
  failed: "That photo could not be saved. Try another one, or free up some space.",
  denied: {
    camera: {
      title: "Camera access is off",
      message: "Allow the camera in Settings, or choose a photo from your library.",
    },
    library: {
      title: "Photo access is off",
      message: "Allow access to your photos in Settings, or take a new photo.",
    },
  },
} as const;
