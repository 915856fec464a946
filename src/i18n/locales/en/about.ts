export const about = {
  sectionTitle: "About",
  title: "About Scute",
  heading: "Scute {{version}}",
  message: "Reptile Care Guide.\nA scute is one plate of a tortoise’s shell.",
  guides: { title: "About these guides", text: "Who wrote them, and from what" },
  licenses: {
    title: "Licences",
    text: "Libraries, data and artwork",
    heading: "Built on open work",
    message: "Scute uses libraries, data and artwork that others have shared. These are their terms.",
    creativeCommons: "Data and artwork",
    libraries: "Open-source libraries",
  },
  credits: {
    artwork: "Artwork and fonts",
    weather: "Weather data",
    identification: "Identification model",
    speciesData: "Species data",
  },
  artworkFootnote: "The silhouettes from game-icons.net are recoloured and set in our own scenes.",
  speciesDataFootnote:
    "Figures were selected and adapted. Each guide lists its own sources and credits its photo.",
  privacy: {
    title: "Privacy",
    heading: "No ads, no tracking",
    message: "Scute has no advertising and no third-party analytics, and works without an account.",
    deviceTitle: "On this device",
    accountTitle: "If you sign in",
    onlineTitle: "When you are online",
    facts: {
      collection: {
        title: "Your collection",
        text: "Without an account, Scute sends none of your records, animal photos or searches anywhere. Your device’s own backup may include them.",
      },
      reminders: {
        title: "Reminders and labels",
        text: "Both are made on this device, and scanning a label sends no image or code. Android’s code reader is made by Google and may report its own technical statistics.",
      },
      account: {
        title: "What is stored for sync",
        text: "Our server stores your e-mail address, your collection with its photos, and your search history.",
      },
      deletion: {
        title: "Deleting it",
        text: "“Delete account” in Settings removes all of that from the server. Signing out offers to erase this device’s copy.",
      },
      guides: {
        title: "Guides",
        text: "We count how often each guide is opened per day. The count is not linked to you, your account or your device.",
      },
      identify: {
        title: "Identify",
        text: "Your photo goes to our server without its location, is used once for the suggestions, and is not stored.",
      },
      weather: {
        title: "Weather",
        text: "Our server looks up the weather where the species lives. Scute never asks where you are.",
      },
      crashReports: {
        title: "Crash reports",
        text: "After a crash, Sentry receives where the code failed and technical details of the device. A report has no names, notes, searches or e-mail address.",
      },
      noCrashReports: { title: "Crash reports", text: "This version of Scute sends none." },
    },
  },
} as const;
