export const identify = {
  pickFromLibrary: "Pick from library",
  tryAnother: "Try another photo",
  yourPhoto: "Your photo",
  progress: "Looking at your photo…",
  offlineNotice: "Identify needs a connection. You can take the photo now and send it once you are online.",
  libraryDenied: "Photo access is off, so you can only take a new photo.",
  pickFailed: "That photo could not be opened. Try another one.",
  permission: {
    title: "What species is this?",
    message:
      "Take or pick a photo to get up to three suggestions. It goes to Scute's server without its location, and is not kept.",
    allow: "Use the camera",
  },
  cameraDenied: {
    title: "Camera is off",
    message: "Pick a photo you already have, or allow the camera in Settings.",
  },
  allDenied: {
    title: "Camera and photos are off",
    message: "Allow the camera or your photos in Settings to identify an animal.",
  },
  camera: {
    hint: "Fill the frame with one animal, from a safe distance.",
    takePhoto: "Take photo",
    torchOn: "Turn the light on",
    torchOff: "Turn the light off",
    captureFailed: "The photo could not be taken. Try again.",
    unavailable: "The camera could not be started.",
  },
  tipsTitle: "For a good photo",
  tips: {
    frame: {
      title: "One whole animal",
      text: "Show the head and the pattern, with little else in the frame.",
    },
    light: {
      title: "Even light",
      text: "Daylight is best. Avoid coloured heat lamps and glare on the glass.",
    },
    distance: {
      title: "Keep your distance",
      text: "Never approach or handle an animal that you do not know.",
    },
  },
  results: {
    title: "Suggestions",
    noGuide: "no care guide",
    venomous: "Venomous",
    venomWarning:
      "A suggested species is venomous. Keep your distance, and get medical help at once after a bite.",
    caution: "Suggestions can be wrong. Never handle an animal because of one.",
    snakeCaution:
      "Suggestions can be wrong, and venomous snakes resemble other species. Never handle an animal because of a suggestion.",
    labels: { likely: "Likely", possible: "Possible", long_shot: "Long shot" },
    groups: {
      geckos: "Looks like a gecko",
      monitors: "Looks like a monitor",
      agamas: "Looks like an agama",
      chameleons: "Looks like a chameleon",
      iguanas: "Looks like an iguana or a relative",
      skinks: "Looks like a skink",
      snakes: "Looks like a snake",
      turtles_and_tortoises: "Looks like a turtle or tortoise",
      frogs: "Looks like a frog or toad",
      poison_dart_frogs: "Looks like a poison dart frog",
      salamanders: "Looks like a salamander or newt",
    },
  },
  noMatch: {
    title: "No match",
    message: "Scute found no reptile or amphibian here. That does not mean the animal is safe to handle.",
  },
  failures: {
    offline: {
      title: "You are offline",
      message: "Identify needs a connection. Try this photo again once you are online.",
    },
    notSetUp: {
      title: "Identification is not set up",
      message: "This server does not have the identification model yet. You can still search the guides.",
    },
    busy: { title: "Too many photos at once", message: "Wait a moment, then try this photo again." },
    unreadable: {
      title: "This photo cannot be read",
      message: "The file may be damaged, or in a format that Scute cannot open.",
    },
    unknown: {
      title: "That did not work",
      message: "The server did not answer as expected. Try this photo again.",
    },
  },
} as const;
